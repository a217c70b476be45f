"""Prints the OpenAPI document."""

import json

from dev.settings import DevSettings
from floorturn.main import create_app

if __name__ == "__main__":
    print(json.dumps(create_app(DevSettings()).openapi(), indent=2, ensure_ascii=False))
