"""Recognises column titles: usual French and English ones, and those of common till exports."""

import re

from auvolant.catalogue.importing.schemas import ColumnMapping, ImportField
from auvolant.catalogue.vocabulary import normalize_words

# Words that do not change what a title means: "Nom de l'article", "Prix en euros".
_IGNORED_WORDS = {"de", "du", "d", "l", "la", "le", "en", "in", "of", "eur", "euro", "euros"}

# Titles without their ignored words. When several columns match, the earliest title here wins.
_TITLES_BY_FIELD = {
    ImportField.NAME: (
        "nom produit|nom article|item name|product name|nom|name|designation|libelle|intitule|"
        "designation article|designation produit|libelle article|libelle produit|denomination|"
        "title|titre|produit|article|product|item|label"
    ),
    ImportField.PRICE: (
        "prix vente ttc|prix ttc|pv ttc|pvttc|prix unitaire ttc|pu ttc|puttc|tarif ttc|"
        "prix public ttc|montant ttc|ttc|price tax included|price tax incl|price incl tax|"
        "price including tax|price incl vat|price inc vat|final price|prix final|"
        "prix vente|prix public|prix magasin|prix|pv|pvp|tarif|tarif regulier|price|regular price|"
        "variant price|retail price|selling price|sale price|prix unitaire|pu|unit price"
    ),
    ImportField.CATEGORY: (
        "categorie|category|categories x y z|rayon|famille|famille produit|famille article|"
        "categorie produit|nom categorie|category name|reporting category|product type|type|"
        "product category|department|groupe"
    ),
    ImportField.REFERENCE: (
        "reference|ref|sku|ugs|variant sku|code article|code produit|reference article|"
        "reference produit|ref article|ref produit|reference interne|item code|product code|"
        "plu|code"
    ),
    ImportField.BARCODE: (
        "code barre|codebarre|barcode|bar code|variant barcode|ean|ean13|ean 13|code ean|gtin|"
        "gtin upc ean or isbn|gencod|gencode|upc|isbn"
    ),
    ImportField.VARIANT: (
        "variation name|nom variante|variation|variante|variant|declinaison|option1 value"
    ),
    ImportField.DESCRIPTION: (
        "short description|description courte|summary|description|descriptif|body html|"
        "description online store and invoices only"
    ),
    ImportField.AVAILABLE: "disponible|disponibilite|dispo|available|availability",
    ImportField.NET_QUANTITY: "quantite nette|net quantity|contenance",
    ImportField.ALLERGENS: "allergene|allergen",
    ImportField.AGE_RESTRICTED: "18|age restricted|interdit aux mineurs",
}

_TAX_EXCLUDED_PATTERN = re.compile(
    r"\b((pv|pu)?ht|htva|(hors|sans) (taxes?|tva)|(tax|vat) (excl|excluded)|"
    r"(ex|excl|excluding|without|before) (tax|vat)|net price)\b"
)
_COST_PATTERN = re.compile(r"\b(achat|pa|revient|cout|marge|cost|wholesale|purchase)\b")


def _normalize_title(title: str) -> str:
    words = normalize_words(title).split()
    return " ".join(word.removesuffix("s") for word in words if word not in _IGNORED_WORDS)


_FIELD_AND_RANK_BY_TITLE = {
    _normalize_title(title): (field, rank)
    for field, titles in _TITLES_BY_FIELD.items()
    for rank, title in enumerate(titles.split("|"))
}


def is_tax_excluded_price(title: str) -> bool:
    """Whether `title` names a selling price without tax, as opposed to a cost."""
    words = normalize_words(title)
    return bool(_TAX_EXCLUDED_PATTERN.search(words)) and not _COST_PATTERN.search(words)


def excludes_tax(title: str) -> bool:
    return bool(_TAX_EXCLUDED_PATTERN.search(normalize_words(title)))


def count_known_titles(titles: list[str]) -> int:
    return sum(
        _normalize_title(title) in _FIELD_AND_RANK_BY_TITLE or excludes_tax(title)
        for title in titles
    )


def suggest_mapping(titles_by_index: dict[int, str]) -> ColumnMapping:
    has_tax_excluded_price = any(map(is_tax_excluded_price, titles_by_index.values()))
    candidates = []
    for column_index, title in titles_by_index.items():
        normalized_title = _normalize_title(title)
        # Beside a price without tax, PrestaShop's "Unit price" is per kg and without tax too.
        if has_tax_excluded_price and normalized_title in {"unit price", "prix unitaire"}:
            continue
        if normalized_title in _FIELD_AND_RANK_BY_TITLE:
            field, rank = _FIELD_AND_RANK_BY_TITLE[normalized_title]
            candidates.append((rank, column_index, field))

    mapping: ColumnMapping = {}
    for _rank, column_index, field in sorted(candidates):
        mapping.setdefault(field, column_index)
    if ImportField.NAME not in mapping and ImportField.DESCRIPTION in mapping:
        mapping[ImportField.NAME] = mapping.pop(ImportField.DESCRIPTION)
    return mapping
