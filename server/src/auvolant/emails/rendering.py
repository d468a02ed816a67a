"""The one layout of every email, as text and as HTML."""

from collections.abc import Sequence
from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from auvolant.adapters.email_sender import Email

_environment = Environment(
    loader=PackageLoader("auvolant.emails"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class EmailContent:
    subject: str
    paragraphs: Sequence[str]
    # Shown large: a one-time code or an order number.
    code: str | None = None
    # (label, amount) pairs; the last one is emphasised as the total.
    rows: Sequence[tuple[str, str]] = ()
    footnote: str | None = None


def render_email(recipient: str, language: str, content: EmailContent) -> Email:
    return Email(
        to=recipient,
        # A subject can hold users' text, and a header cannot hold a line break.
        subject=" ".join(content.subject.split()),
        text=_environment.get_template("email.txt").render(content=content),
        html=_environment.get_template("email.html").render(content=content, language=language),
    )
