from uuid import UUID

from floorturn.schema_types import EntityRead


class StoreRead(EntityRead):
    name: str
    timezone: str
    region_id: UUID | None
    region_name: str | None = None
    active: bool
