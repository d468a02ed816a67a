from importlib import import_module


def register_all_models() -> None:
    """Import every model, so that `Base.metadata` is complete and its foreign keys resolve."""
    import_module("auvolant.app")
