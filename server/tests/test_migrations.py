from alembic import command

from auvolant.migrations.runner import build_alembic_config


def test_models_match_migrations(database_url):
    # command.check raises when autogenerate finds a difference.
    assert command.check(build_alembic_config(database_url)) is None
