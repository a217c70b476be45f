"""The demo organization's invented stores, people and customers."""

from dataclasses import dataclass

ORGANIZATION_NAME = "Summit Auto Group"


@dataclass(frozen=True)
class DemoStore:
    name: str
    region_name: str
    timezone: str
    weekday_up_count: int
    manager_name: str | None
    rep_names: list[str]


# The first store also gets the accounts of dev/accounts.json, among them its manager and three reps.
DEMO_STORES = [
    DemoStore(
        "Northgate Motors",
        "West",
        "America/Los_Angeles",
        22,
        None,
        ["Tom Reyes", "Aisha Khan", "Sam Patel", "Eli Novak", "Ben Walsh", "Nora Field", "Grace Liu", "Omar Haddad"],
    ),
    DemoStore(
        "Valley Auto",
        "West",
        "America/Los_Angeles",
        19,
        "Carmen Ruiz",
        [
            *("Priya Nair", "Cole Martin", "Ivy Tran", "Marcus Bell", "Lena Fischer"),
            *("Diego Soto", "Hana Kato", "Wes Porter", "Zoe Adler", "Ravi Menon"),
        ],
    ),
    DemoStore(
        "Harbor RV & Marine",
        "East",
        "America/Chicago",
        16,
        "Paul Egan",
        [
            *("Tess Morgan", "Andre Cole", "Bea Lindgren", "Hugo Marsh", "Kim Dao"),
            *("Noel Grant", "Rosa Vega", "Seth Palmer", "Uma Rao", "Vince Carr"),
        ],
    ),
    DemoStore(
        "Eastside Trucks",
        "East",
        "America/New_York",
        18,
        "Gwen Archer",
        [
            *("Abe Stern", "Cleo Banks", "Dev Shah", "Faye Quinn", "Gus Romano"),
            *("Iris Wolfe", "Jon Okoye", "Lucy Park", "Milo Hart", "Nina Petrov"),
        ],
    ),
]

CUSTOMER_LABELS = [
    *("The Hendersons", "Mr. Okafor", "Ms. Delgado", "The Brandts", "Mrs. Whitaker", "Dr. Sandhu", "Mr. Kowalski"),
    *("The Nguyens", "Ms. Abbott", "Mr. Ferris", "The Castillos", "Ms. Yamada", "Mr. Lindqvist", "The Pruitts"),
    *("Mrs. Baptiste", "Mr. Dunmore", "The Salazars", "Ms. Rourke", "Mr. Achebe", "The Marinos"),
]
CUSTOMER_NOTES = [
    "Couple by the blue pickup, asking about towing",
    "Family of five, needs a third row",
    "Saw the weekend ad",
    "Lease ends next month",
    "Has a trade-in outside",
    "First-time buyer, here with a parent",
    "Asking about financing",
]
REORDER_REASONS = ["Was moving a car when skipped", "Covered the phones this morning", "Checked in late by mistake"]
REASSIGN_REASONS = ["Customer asked for another rep", "Customer prefers Spanish", "Needs a fleet specialist"]
CANCEL_REASONS = ["Here for the service desk", "Logged twice", "Delivery driver"]
