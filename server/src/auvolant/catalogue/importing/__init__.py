"""`layout` finds the table, `rows` reads it, `plan` compares, `storage` writes."""
