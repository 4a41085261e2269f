"""Write `openapi.json`. Run with `python -m dev.export_openapi`."""

import json
from pathlib import Path

from dev.databases import get_database_url
from echotop.core.settings import Settings
from echotop.main import create_app

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    app = create_app(Settings(database_url=get_database_url()))
    OUTPUT_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n")
