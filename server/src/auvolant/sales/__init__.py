"""A shop's sales figures, order history and spreadsheet export."""
