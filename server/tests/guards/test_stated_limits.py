from tests.guards.openapi import OPERATIONS, iterate_subschemas

# An e-mail address has at most 254 characters, and the body limit covers an uploaded file.
BOUNDED_TEXT_KEYWORDS = {"maxLength", "enum", "const", "contentMediaType"}
BOUNDED_TEXT_FORMATS = {"uuid", "date", "time", "email"}


def list_fields(type_name):
    return [
        (f"{operation} {name}", schema)
        for operation in OPERATIONS
        for name, schema in iterate_subschemas(operation.schema)
        if schema.get("type") == type_name
    ]


def test_every_text_field_has_a_maximum_length():
    unbounded_fields = [
        label
        for label, schema in list_fields("string")
        if not BOUNDED_TEXT_KEYWORDS & schema.keys() and schema.get("format") not in BOUNDED_TEXT_FORMATS
    ]

    assert unbounded_fields == []


def test_every_list_has_a_maximum_item_count():
    assert [label for label, schema in list_fields("array") if "maxItems" not in schema] == []


def test_every_integer_has_a_range():
    assert [label for label, schema in list_fields("integer") if not {"minimum", "maximum"} <= schema.keys()] == []
