from alembic import context
from sqlalchemy import NullPool, create_engine

from auvolant.config import DatabaseSettings, load_settings
from auvolant.database import Base, build_driver_url
from auvolant.model_registry import register_all_models

register_all_models()

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
