from auvolant.adapters.email_sender import Email
from auvolant.emails.rendering import EmailContent, render_email
from auvolant.users.models import Language


def build_invitation_email(
    recipient: str, language: Language, shop_name: str, code: str, lifetime_days: int
) -> Email:
    if language == Language.FRENCH:
        content = EmailContent(
            subject=f"Rejoignez {shop_name} sur Auvolant",
            paragraphs=[
                f"Voici votre invitation à gérer les commandes de {shop_name} sur Auvolant.",
                "Ouvrez l’application Auvolant, touchez «\u00a0J’ai une invitation\u00a0», "
                "puis saisissez cette adresse e-mail et ce code\u00a0:",
            ],
            code=code,
            footnote=f"Ce code est valable {lifetime_days} jours et ne sert qu’une fois. "
            "Si vous n’attendiez pas cette invitation, ignorez ce message.",
        )
    else:
        content = EmailContent(
            subject=f"Join {shop_name} on Auvolant",
            paragraphs=[
                f"You are invited to handle the orders of {shop_name} on Auvolant.",
                "Open the Auvolant app, tap “I have an invitation”, then enter this email address "
                "and this code:",
            ],
            code=code,
            footnote=f"The code works once and is valid for {lifetime_days} days. "
            "If you did not expect this invitation, ignore this message.",
        )
    return render_email(recipient, language, content)
