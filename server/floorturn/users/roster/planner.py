"""Decides what each row of a roster does. Nothing here performs I/O or changes a stored row."""

from dataclasses import dataclass, field
from uuid import UUID

from pydantic import ValidationError

from floorturn.auth.schemas import parse_email_address
from floorturn.errors import ApiError, format_validation_message
from floorturn.models import Region, Role, Store, User
from floorturn.users.permissions import STORE_ROLES, require_assignable_role
from floorturn.users.roster.names import NameResolver, RowError
from floorturn.users.roster.parser import RosterRow, normalize_keyword
from floorturn.users.roster.schemas import RosterRowRead, RosterRowStatus
from floorturn.users.schemas import UserCreate
from floorturn.users.service import LOGIN_TAKEN_MESSAGE, build_user

# Lowercase letters only, as `normalize_keyword` returns them.
ROLE_KEYWORDS = {
    Role.REP: "rep salesrep salesrepresentative sales salesperson salesassociate salesconsultant",
    Role.STORE_MANAGER: "storemanager manager salesmanager floormanager",
    Role.REGIONAL: "regional regionalmanager regionmanager",
    Role.CORPORATE: "corporate corporateadmin",
    Role.DISPLAY: "display floordisplay",
}
ROLES_BY_KEYWORD = {keyword: role for role, keywords in ROLE_KEYWORDS.items() for keyword in keywords.split()}
ROLE_CHOICES = "Use Sales rep, Store manager, Regional manager, Corporate admin or Floor display."
FIELD_LABELS = {"auth_subject": "Login", "display_name": "Name", "email": "E-mail", "store_ids": "Stores"}
MAX_ECHOED_LENGTH = 254


def parse_role(text: str) -> Role:
    if role := ROLES_BY_KEYWORD.get(normalize_keyword(text)):
        return role
    raise RowError(f"“{text[:40]}” isn't a role. {ROLE_CHOICES}" if text else f"The role is missing. {ROLE_CHOICES}")


def parse_request(row: RosterRow) -> UserCreate:
    if row.has_extra_cells:
        raise RowError("This row has more cells than the header. Put quotes around a value that contains a separator.")
    if not row.name:
        raise RowError("The name is missing.")
    if not row.login:
        raise RowError("The login or e-mail is missing.")
    try:
        request = UserCreate(auth_subject=row.login, display_name=row.name, email=row.email, role=parse_role(row.role))
    except ValidationError as error:
        detail = error.errors()[0]
        raise RowError(f"{FIELD_LABELS[str(detail['loc'][0])]}: {format_validation_message(detail)}") from error
    request.email = request.email or parse_email_address(row.login)
    return request


@dataclass
class RosterPlan:
    importer: User
    stores: NameResolver[Store]
    regions: NameResolver[Region]
    # The file's logins that are in use. The value is None for an account that the importer does not manage.
    users_by_login: dict[str, User | None]
    store_names: dict[UUID, str]
    region_names: dict[UUID, str]

    rows: list[RosterRowRead] = field(default_factory=list)
    new_users: list[User] = field(default_factory=list)
    existing_users: list[User] = field(default_factory=list)
    # The region that each new or so far unassigned store goes into.
    regions_by_store: dict[Store, Region] = field(default_factory=dict)
    row_numbers_by_login: dict[str, int] = field(default_factory=dict)

    def add_rows(self, rows: list[RosterRow]) -> None:
        # Rows with one store come first, because they say exactly which region that store is in.
        for row in sorted(rows, key=lambda row: self.stores.has_separator(row.stores)):
            row_read = RosterRowRead(
                row_number=row.number,
                status=RosterRowStatus.ERROR,
                display_name=row.name[:MAX_ECHOED_LENGTH],
                auth_subject=row.login[:MAX_ECHOED_LENGTH],
            )
            try:
                row_read.status, user = self.plan_user(row)
            except ApiError as error:
                row_read.error = error.message
            else:
                row_read.display_name = user.display_name
                row_read.auth_subject = user.auth_subject
                row_read.role = user.role
                row_read.assignment_names = self.list_assignment_names(user)
            self.rows.append(row_read)
        self.rows.sort(key=lambda row_read: row_read.row_number)

    def list_assignment_names(self, user: User) -> list[str]:
        store_names = [self.store_names[store_id] for store_id in user.store_ids]
        return store_names + [self.region_names[region_id] for region_id in user.region_ids]

    def plan_user(self, row: RosterRow) -> tuple[RosterRowStatus, User]:
        request = parse_request(row)
        first_row_number = self.row_numbers_by_login.setdefault(request.auth_subject, row.number)
        if first_row_number != row.number:
            raise RowError(f"Row {first_row_number} has the same login. Keep one row for each person.")
        require_assignable_role(self.importer, request.role)
        if request.auth_subject in self.users_by_login:
            existing_user = self.users_by_login[request.auth_subject]
            if existing_user is None:
                raise RowError(LOGIN_TAKEN_MESSAGE)
            self.existing_users.append(existing_user)
            return RosterRowStatus.EXISTING, existing_user

        if request.role in STORE_ROLES:
            request.store_ids = [store.id for store in self.resolve_stores(row)]
        if request.role == Role.REGIONAL:
            request.region_ids = [region.id for region in self.resolve_regions(row)]
        user = build_user(self.importer.org_id, request)
        self.new_users.append(user)
        return RosterRowStatus.NEW, user

    def resolve_regions(self, row: RosterRow) -> list[Region]:
        regions = self.regions.resolve_cell(row.region)
        self.region_names.update({region.id: region.name for region in regions})
        return regions

    def resolve_stores(self, row: RosterRow) -> list[Store]:
        stores = self.stores.resolve_cell(row.stores)
        self.store_names.update({store.id: store.name for store in stores})
        for store in stores:
            if not store.active:
                raise RowError(f"“{store.name}” is deactivated. Reactivate it first.")
        if stores and row.region and self.importer.role == Role.CORPORATE:
            self.assign_region(stores, self.resolve_regions(row))
        return stores

    def assign_region(self, stores: list[Store], regions: list[Region]) -> None:
        """A person's stores may lie in different regions, so only a row with one store can contradict another."""
        if len(regions) != 1:
            if len(stores) == 1:
                raise RowError(f"“{stores[0].name}” can be in only one region.")
            return
        for store in stores:
            region_id = store.region_id or self.regions_by_store.setdefault(store, regions[0]).id
            if len(stores) == 1 and region_id != regions[0].id:
                region_name = self.region_names[region_id]
                raise RowError(f"“{store.name}” is in the region “{region_name}”, not “{regions[0].name}”.")

    def list_reissuable_users(self) -> list[User]:
        return [user for user in self.existing_users if user.must_change_password and not user.disabled]
