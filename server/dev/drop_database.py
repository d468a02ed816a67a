"""`python -m dev.drop_database`: drops DATABASE_URL, so that the dev server seeds it again."""

from auvolant.config import load_settings
from dev.databases import drop_database
from dev.settings import DevSettings

drop_database(load_settings(DevSettings).database_url)
