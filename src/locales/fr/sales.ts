import type { sales as english } from '../en/sales';

export const sales: typeof english = {
  title: 'Ventes',
  subtitle: 'Montants TTC',
  periods: { day: 'Jour', week: 'Semaine', month: 'Mois' },
  current: { day: 'Aujourd’hui', week: 'Cette semaine', month: 'Ce mois-ci' },
  previous: { day: 'Jour précédent', week: 'Semaine précédente', month: 'Mois précédent' },
  next: { day: 'Jour suivant', week: 'Semaine suivante', month: 'Mois suivant' },
  takings: 'Recette',
  cardInApp: 'Payé dans l’appli',
  payAtCar: 'Payé au retrait',
  orderCount_one: '{{count}} commande',
  orderCount_other: '{{count, number}} commandes',
  statistics: {
    orders: 'Commandes',
    averageOrder: 'Panier moyen',
    medianWait: 'Attente médiane',
  },
  chart: {
    title: 'Par jour',
    bestDay: 'Meilleur jour : {{date}}, {{amount}}',
    bar: '{{date}} : {{amount}}, {{orders}}',
  },
  bestSellers: {
    title: 'Meilleures ventes',
    qty_one: '{{count}} vendu',
    qty_other: '{{count, number}} vendus',
  },
  empty: {
    title: 'Aucune vente sur cette période',
    message: 'Une commande compte ici dès qu’elle est payée.',
    action: 'Voir l’historique',
  },
  export: {
    action: 'Exporter vers un tableur',
    fileName: 'ventes-{{startDate}}-{{endDate}}.xlsx',
  },
  history: {
    title: 'Historique des commandes',
    action: 'Historique',
    search: 'Numéro, prénom ou plaque',
    deletedAccount: 'Compte supprimé',
    emptyTitle: 'Pas encore de commande',
    emptyMessage: 'Toutes les commandes de votre commerce sont conservées ici.',
    emptyAction: 'Voir les commandes',
    noMatchTitle: 'Aucune commande trouvée',
    noMatchMessage: 'Rien ne correspond à « {{query}} ».',
    noMatchAction: 'Tout afficher',
    refusalReason: 'Motif du refus',
  },
};
