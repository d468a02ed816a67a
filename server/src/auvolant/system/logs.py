"""JSON logs on standard output."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Return the stack and the type. Database and validation messages quote the input values."""
    exception_type, exception, stack = exc_info
    sqlstate = getattr(getattr(exception, "orig", exception), "sqlstate", None)
    description = f"{exception_type.__module__}.{exception_type.__qualname__}"
    return "".join(
        [*traceback.format_tb(stack), description, f" sqlstate={sqlstate}" if sqlstate else ""]
    )


def configure_json_logs() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_message),
    ]
    structlog.configure(
        processors=[*processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    # Uvicorn, APScheduler and SQLAlchemy log through the standard library.
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=processors
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
