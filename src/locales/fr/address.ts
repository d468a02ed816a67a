import type { address as english } from '../en/address';

export const address: typeof english = {
  label: 'Adresse',
  placeholder: 'Ex. 8 rue Royale, Lille',
  hint: 'Numéro, rue, code postal et ville.',
  noMatchYet: 'Aucun résultat pour l’instant. Ajoutez le code postal et la ville.',
  searchFailed: 'Recherche impossible',
  mapLabel: 'Carte de l’emplacement du commerce',
  mapUnavailable:
    'La carte est indisponible sur cet appareil\u00A0: le repère ne peut pas être déplacé.',
  confirmPin: 'Le repère est bien placé',
  precision: {
    houseNumber: 'Adresse exacte',
    street: 'Rue seulement',
    town: 'Commune seulement',
    postcode: 'Code postal seulement',
    placed: 'Repère placé',
  },
  pinHelp: {
    houseNumber: 'Touchez la carte si l’entrée se trouve ailleurs.',
    street: 'Rue trouvée, mais pas le numéro. Touchez la carte pour placer le repère sur l’entrée.',
    town: 'Commune trouvée, mais pas la rue. Touchez la carte pour placer le repère sur l’entrée.',
    postcode:
      'Le repère est dans une commune voisine du même code postal. Touchez la carte pour le placer sur l’entrée.',
    placed: 'Les clients voient le commerce ici. Touchez la carte pour déplacer le repère.',
  },
  errors: {
    missing: 'Saisissez l’adresse du commerce.',
    notChosen: 'Choisissez une adresse parmi les suggestions.',
    pinNeeded: 'Placez ou confirmez le repère avant d’enregistrer.',
  },
};
