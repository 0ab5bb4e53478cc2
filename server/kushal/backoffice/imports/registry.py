from kushal.backoffice.imports.importer import Importer, ImportRow
from kushal.backoffice.imports.packages import PACKAGE_IMPORTER
from kushal.backoffice.imports.providers import PROVIDER_IMPORTER
from kushal.backoffice.imports.service_areas import SERVICE_AREA_IMPORTER
from kushal.staff.errors import StaffActionError

IMPORTERS: list[Importer[ImportRow]] = [
    PACKAGE_IMPORTER,
    SERVICE_AREA_IMPORTER,
    PROVIDER_IMPORTER,
]


def get_importer(name: str) -> Importer[ImportRow]:
    for importer in IMPORTERS:
        if importer.name == name:
            return importer
    raise StaffActionError(f"Choose what to import: {', '.join(importer.name for importer in IMPORTERS)}.")
