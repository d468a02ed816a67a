"""The words of catalogue spreadsheets, which the export writes and the import reads."""

import re
from dataclasses import dataclass

from anyascii import anyascii

from auvolant.catalogue.models import Allergen
from auvolant.users.models import Language


@dataclass(frozen=True)
class Label:
    english: str
    french: str

    def translate(self, language: Language) -> str:
        return self.french if language == Language.FRENCH else self.english


YES_LABEL = Label("yes", "oui")
NO_LABEL = Label("no", "non")
NO_ALLERGEN_LABEL = Label("none", "aucun")

ALLERGEN_LABELS = {
    Allergen.GLUTEN: Label("gluten", "gluten"),
    Allergen.CRUSTACEANS: Label("crustaceans", "crustacés"),
    Allergen.EGGS: Label("eggs", "œufs"),
    Allergen.FISH: Label("fish", "poissons"),
    Allergen.PEANUTS: Label("peanuts", "arachides"),
    Allergen.SOYBEANS: Label("soybeans", "soja"),
    Allergen.MILK: Label("milk", "lait"),
    Allergen.NUTS: Label("nuts", "fruits à coque"),
    Allergen.CELERY: Label("celery", "céleri"),
    Allergen.MUSTARD: Label("mustard", "moutarde"),
    Allergen.SESAME: Label("sesame", "sésame"),
    Allergen.SULPHITES: Label("sulphites", "sulfites"),
    Allergen.LUPIN: Label("lupin", "lupin"),
    Allergen.MOLLUSCS: Label("molluscs", "mollusques"),
}


def normalize_words(text: str) -> str:
    """Return lower-case ASCII words: "Prix T.T.C. (€)" becomes "prix ttc eur"."""
    return " ".join(re.findall(r"[a-z0-9]+", anyascii(text).lower().replace(".", "")))
