#!/bin/sh
# Fails when server/openapi.json, or a file generated from it, is stale.
set -eu

current_file=$(mktemp)
trap 'rm -f "$current_file"' EXIT

poetry -C server run python -m dev.export_openapi "$current_file"
if ! cmp -s "$current_file" server/openapi.json; then
  echo 'server/openapi.json is stale: run npm run generate:api' >&2
  exit 1
fi
tsx scripts/generate-api.ts --check
