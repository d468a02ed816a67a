"""Reading and writing the spreadsheet files that shops exchange with their till and accountant."""
