import { type Dose, getDoseKey } from '@/entities/medicine'
import { ListCard } from '@/shared/ui'

import { DoseRow, type DoseRowProps } from './DoseRow'

export function DoseList({ doses, ...rowProps }: Omit<DoseRowProps, 'dose'> & { doses: Dose[] }) {
  return (
    <ListCard>
      {doses.map(dose => (
        <DoseRow key={getDoseKey(dose)} dose={dose} {...rowProps} />
      ))}
    </ListCard>
  )
}
