import codecs
import csv
from dataclasses import replace
from io import BytesIO, StringIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from floorturn.users.roster.parser import RosterRow, parse_roster
from floorturn.users.roster.tables import RosterFileError

HEADER = ["Name", "Login or e-mail", "Role", "Stores", "Region"]
USERS = [
    ["José O’Neill", "jose@example.com", "rep", "Northgate; Lakeside", "West"],
    ["Chen, Maya", "1042", "store manager", "Northgate", ""],
]
ROWS = [HEADER, *USERS]
EXPECTED_ROWS = [
    RosterRow(0, name, login, "", role, stores, region, False) for name, login, role, stores, region in USERS
]


def build_csv(rows=ROWS, encoding="utf-8", **dialect):
    output = StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(**rows_by_sheet):
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_archive(content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", content)
    return output.getvalue()


ACCEPTED_FILES = {
    "clean": build_csv(),
    "semicolons": build_csv(delimiter=";"),
    "tabs": build_csv(delimiter="\t"),
    "line feeds": build_csv(lineterminator="\n"),
    "carriage returns": build_csv(lineterminator="\r"),
    "everything quoted": build_csv(quoting=csv.QUOTE_ALL),
    "UTF-8 with BOM": build_csv(encoding="utf-8-sig"),
    "Windows-1252": build_csv(encoding="cp1252"),
    "UTF-16 LE": build_csv(encoding="utf-16", delimiter="\t"),
    "UTF-16 BE": codecs.BOM_UTF16_BE + build_csv(encoding="utf-16-be"),
    "decomposed accents": build_csv().replace("é".encode(), "e\u0301".encode()),
    "separator line": b"sep=;\r\n" + build_csv(delimiter=";"),
    "uppercase header": build_csv([[label.upper() for label in HEADER], *USERS]),
    "other header names": build_csv([["Full Name", "user_name", "Role:", "Store(s)", "Regions"], *USERS]),
    "reversed columns": build_csv([row[::-1] for row in ROWS]),
    "unknown column": build_csv([["Phone", *row] for row in ROWS]),
    "stray spaces": build_csv([[f" {cell}\u00a0" for cell in row] for row in ROWS]),
    "blank rows": build_csv([[], HEADER, [""] * 5, USERS[0], [], USERS[1], [" "]]),
    "title": build_csv([["Staff list, January"], ["Region", "West"], [], *ROWS], delimiter=";"),
    "repeated header": build_csv([HEADER, USERS[0], HEADER, USERS[1]]),
    "workbook": build_workbook(Staff=ROWS),
    "workbook with a numeric login": build_workbook(Staff=[HEADER, USERS[0], ["Chen, Maya", 1042, *USERS[1][2:]]]),
    "workbook with notes and a title": build_workbook(Notes=[["Read me"]], Staff=[["Staff"], [], *ROWS]),
}

REFUSED_FILES = {
    "empty": (b"", "No header row"),
    "no role column": (build_csv([row[:2] for row in ROWS]), "Missing: “Role”."),
    "header only": (build_csv([HEADER]), "no users"),
    "two name columns": (build_csv([[*HEADER, "Employee"], *USERS]), "two columns for Name"),
    "unclosed quote": (b'Name,Login,Role,Note\nAna,ana,rep,"new\nBo,bo,rep,', "never closed"),
    "two unclosed quotes": (b'Name,Login,Role,Note\nAna,ana,rep,"new\nBo,bo,rep,"old\nCy,cy,rep,', "in row 2 is never"),
    "two sheets of users": (build_workbook(West=ROWS, East=ROWS), "“West”, “East”"),
    "1,001 rows": (build_csv([HEADER, *USERS * 500, USERS[0]]), "more than 1,000 rows"),
    "1,001 rows in a workbook": (build_workbook(Staff=[HEADER, *USERS * 500, USERS[0]]), "more than 1,000 rows"),
    "endless blank rows": (build_csv() + b"\n" * 30_000, "past row 20,000"),
    "over 2 MB": (b"x" * (2 * 1024 * 1024 + 1), "over 2 MB"),
    "workbook that unpacks to 6 MB": (build_archive(" " * 6 * 1024 * 1024), "more than 5 MB"),
    "other archive": (build_archive("text"), "isn't a CSV or .xlsx"),
    "truncated workbook": (build_workbook(Staff=ROWS)[:500], "damaged"),
    "xls": (b"\xd0\xcf\x11\xe0" + bytes(100), "old .xls"),
    "image": (b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "isn't a CSV or .xlsx"),
}


@pytest.mark.parametrize("form", ACCEPTED_FILES)
def test_file_gives_the_clean_files_rows(form):
    rows = parse_roster(ACCEPTED_FILES[form])

    assert [replace(row, number=0) for row in rows] == EXPECTED_ROWS


@pytest.mark.parametrize("form", REFUSED_FILES)
def test_refusal_names_the_cause(form):
    content, expected_message = REFUSED_FILES[form]

    with pytest.raises(RosterFileError) as error:
        parse_roster(content)

    assert expected_message in error.value.message


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
@pytest.mark.parametrize("name", ["Zoë Müller", "Björk Þórðardóttir", "Françoise Cœur", "JOÃO ÑÚÑEZ", "Šime Žužek"])
def test_accented_name_survives_decoding(name, encoding):
    content = build_csv([HEADER, [name, "user", "rep"]], encoding)

    assert parse_roster(content)[0].name == name


def test_1000_rows_are_accepted():
    assert len(parse_roster(build_csv([HEADER, *USERS * 500]))) == 1000


def test_row_numbers_count_titles_and_blank_rows():
    rows = parse_roster(build_workbook(Staff=[["Staff"], [], HEADER, USERS[0], [], USERS[1]]))

    assert [row.number for row in rows] == [4, 6]


def test_first_and_last_name_columns_are_joined():
    [row] = parse_roster(b"Last name,First name,E-mail,Role\nChen,Maya,maya@example.com,rep")

    assert (row.name, row.login) == ("Maya Chen", "maya@example.com")


def test_quotation_mark_inside_a_cell_is_text():
    [row] = parse_roster(b'Name,Login,Role,Stores\nAna,ana,rep,55" TV Outlet')

    assert row.stores == '55" TV Outlet'


def test_quoted_cell_may_span_lines():
    rows = parse_roster(b'"Staff\n2027";\nName;Login;Role;Stores\nAna;ana;rep;"North\nSouth"\nBo;bo;rep;North')

    assert [(row.number, row.stores) for row in rows] == [(3, "North\nSouth"), (4, "North")]
