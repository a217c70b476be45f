"""Resolves the store or region names in a roster's cells, and collects those that the import has to create."""

import re
import unicodedata
from collections.abc import Callable, Iterable
from typing import Generic, TypeVar

from pydantic import TypeAdapter, ValidationError

from floorturn.errors import InvalidInputError
from floorturn.models import Region, Store
from floorturn.schema_types import Name
from floorturn.users.roster.parser import collapse_spaces

MAX_NEW_NAME_COUNT = 300
NAME_SEPARATOR = re.compile(r"[;|\r\n]")
NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)

EntityT = TypeVar("EntityT", Store, Region)


class RowError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__({"row": message})


def normalize_name(name: str) -> str:
    return collapse_spaces(unicodedata.normalize("NFKC", name)).replace("’", "'").rstrip(".").casefold()


class NameResolver(Generic[EntityT]):
    """`noun` is "store" or "region". `cells` is the whole column. `build_entity` is None if the importer may not
    create one."""

    def __init__(
        self,
        noun: str,
        entities: Iterable[EntityT],
        cells: Iterable[str],
        build_entity: Callable[[str], EntityT] | None,
    ) -> None:
        self.noun = noun
        self.build_entity: Callable[[str], EntityT] | None = build_entity
        self.new_entities: list[EntityT] = []
        self.entities_by_name: dict[str, list[EntityT]] = {}
        for entity in entities:
            self.entities_by_name.setdefault(normalize_name(entity.name), []).append(entity)
        names_in_file = {normalize_name(name) for cell in set(cells) for name in NAME_SEPARATOR.split(cell)}
        self.known_names = names_in_file | self.entities_by_name.keys()

    def has_separator(self, cell: str) -> bool:
        return "," in cell or NAME_SEPARATOR.search(cell) is not None

    def split_at_commas(self, text: str) -> list[str]:
        """A comma separates names only if each of them is known, because one name may contain a comma."""
        if "," not in text or normalize_name(text) in self.entities_by_name:
            return [text]
        names = [name for name in text.split(",") if name.strip()]
        if all(normalize_name(name) in self.known_names for name in names):
            return names
        raise RowError(
            f"“{text.strip()}” could be one {self.noun} or several. Put a semicolon between several, "
            f"or create the one {self.noun} first."
        )

    def add_entity(self, name: str) -> EntityT:
        if self.build_entity is None:
            raise RowError(f"“{name}” isn't one of your {self.noun}s.")
        if len(self.new_entities) == MAX_NEW_NAME_COUNT:
            raise RowError(f"One file can create {MAX_NEW_NAME_COUNT} {self.noun}s. Split it into smaller files.")
        try:
            entity = self.build_entity(NAME_ADAPTER.validate_python(name))
        except ValidationError as error:
            raise RowError(f"A {self.noun}'s name is one line of up to 80 characters.") from error
        self.new_entities.append(entity)
        self.entities_by_name[normalize_name(name)] = [entity]
        return entity

    def resolve_name(self, name: str) -> EntityT:
        matches = self.entities_by_name.get(normalize_name(name)) or [self.add_entity(name)]
        if len(matches) > 1:
            raise RowError(f"Several {self.noun}s are named “{name}”. Rename one of them first.")
        return matches[0]

    def resolve_cell(self, cell: str) -> list[EntityT]:
        parts = [cell] if normalize_name(cell) in self.entities_by_name else NAME_SEPARATOR.split(cell)
        names = [collapse_spaces(name) for part in parts for name in self.split_at_commas(part)]
        return [self.resolve_name(name) for name in names if name]
