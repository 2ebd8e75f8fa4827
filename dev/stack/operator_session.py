"""Runs many `jobfinch` commands in one process, because importing the server takes longer than a command.

Each input line is a JSON list of arguments. Each output line is a JSON object with that command's result.
"""

import json
import sys

from typer.testing import CliRunner

from jobfinch.cli import app

for line in sys.stdin:
    result = CliRunner().invoke(app, json.loads(line), catch_exceptions=False)
    print(json.dumps({"exitCode": result.exit_code, "stdout": result.stdout, "stderr": result.stderr}), flush=True)
