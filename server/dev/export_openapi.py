"""`python -m dev.export_openapi [PATH]`: writes the OpenAPI file. It needs no database."""

import json
import sys
from pathlib import Path

from dev.main import create_dev_app

output_path = Path(sys.argv[1]) if len(sys.argv) > 1 else Path(__file__).parents[1] / "openapi.json"
document = json.dumps(create_dev_app().openapi(), indent=2, ensure_ascii=False)
output_path.write_text(f"{document}\n", encoding="utf-8", newline="\n")
