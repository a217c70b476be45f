"""The operations of openapi.json, each as one JSON Schema of its path, query and body."""

import json
from dataclasses import dataclass
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    media_type: str | None
    schema: dict

    def __str__(self):
        return f"{self.method} {self.path}"


def resolve_references(node):
    if isinstance(node, list):
        return [resolve_references(item) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return resolve_references(DOCUMENT["components"]["schemas"][node["$ref"].rpartition("/")[2]])
    return {key: resolve_references(value) for key, value in node.items()}


def build_object_schema(properties, required_names):
    return {"type": "object", "properties": properties, "required": required_names, "additionalProperties": False}


def build_operation(method, path, definition):
    parts = {}
    for location in ("path", "query"):
        parameters = [parameter for parameter in definition.get("parameters", []) if parameter["in"] == location]
        parts[location] = build_object_schema(
            {parameter["name"]: parameter["schema"] for parameter in parameters},
            [parameter["name"] for parameter in parameters if parameter["required"]],
        )
    media_type = None
    if "requestBody" in definition:
        [(media_type, content)] = definition["requestBody"]["content"].items()
        parts["body"] = content["schema"]
    return Operation(method.upper(), path, media_type, resolve_references(build_object_schema(parts, list(parts))))


OPERATIONS = [
    build_operation(method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]


def iterate_subschemas(schema, name=""):
    """Yields each subschema with the name of the field that it describes."""
    yield name, schema
    for property_name, child in schema.get("properties", {}).items():
        yield from iterate_subschemas(child, property_name)
    for child in [*schema.get("anyOf", []), schema.get("items"), schema.get("additionalProperties")]:
        if isinstance(child, dict):
            yield from iterate_subschemas(child, name)
