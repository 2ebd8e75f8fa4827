"""Writes `openapi.json`, from which the app's client is generated."""

import json
from pathlib import Path

from jobfinch.main import app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

OPENAPI_PATH.write_text(json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n", encoding="utf-8")
