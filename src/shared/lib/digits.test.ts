import { parsePincode } from './digits'

it.each(['411 039', '४११०३९', '৪১১০৩৯', '੪੧੧੦੩੯', '૪૧૧૦૩૯', '୪୧୧୦୩୯', '௪௧௧௦௩௯', '౪౧౧౦౩౯', '೪೧೧೦೩೯', '൪൧൧൦൩൯'])(
  'reads %s as the pincode 411039',
  text => {
    expect(parsePincode(text)).toBe('411039')
  },
)

it.each(['41103', '4110399', '011039'])('refuses %s as a pincode', text => {
  expect(parsePincode(text)).toBeNull()
})
