from auvolant.adapters.email_sender import Email
from auvolant.emails.rendering import EmailContent, render_email
from auvolant.users.models import Language


def build_password_reset_email(
    recipient: str, language: Language, code: str, lifetime_minutes: int
) -> Email:
    if language == Language.FRENCH:
        content = EmailContent(
            subject="Réinitialisez votre mot de passe Auvolant",
            paragraphs=[
                "Saisissez ce code dans l’application pour choisir un nouveau mot de passe\u00a0:"
            ],
            code=code,
            footnote=f"Ce code est valable {lifetime_minutes} minutes et ne sert qu’une fois. "
            "Si vous n’avez rien demandé, ignorez ce message\u00a0: "
            "votre mot de passe reste inchangé.",
        )
    else:
        content = EmailContent(
            subject="Reset your Auvolant password",
            paragraphs=["Enter this code in the app to choose a new password:"],
            code=code,
            footnote=f"The code works once and is valid for {lifetime_minutes} minutes. "
            "If you did not ask for it, ignore this message: your password stays the same.",
        )
    return render_email(recipient, language, content)
