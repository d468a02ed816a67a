import type { common as english } from '../en/common';

export const common: typeof english = {
  tabs: {
    shops: 'Commerces',
    orders: 'Mes commandes',
    profile: 'Profil',
    board: 'Commandes',
    catalogue: 'Catalogue',
    sales: 'Ventes',
    settings: 'Réglages',
    partners: 'Partenaires',
    overview: 'Activité',
    lookup: 'Recherche',
    account: 'Compte',
  },
  age: {
    justNow: 'à l’instant',
    minutes: 'il y a {{count}} min',
    hours: 'il y a {{count}} h',
    days_one: 'il y a {{count}} jour',
    days_other: 'il y a {{count}} jours',
  },
  notifications: {
    channelName: 'Commandes',
    deniedTitle: 'Activez les notifications',
    customerBenefit: 'Sachez aussitôt si votre commande est acceptée ou prête.',
    staffBenefit: 'Ne manquez ni une commande ni un client garé devant.',
  },
  links: {
    noPhoneApp: 'Cet appareil ne peut pas passer d’appel',
    noMapsApp: 'Aucune application de navigation n’est installée',
  },
  notFound: {
    title: 'Cette page n’existe pas',
    message: 'Le lien est peut-être incomplet ou périmé.',
    action: 'Retour à l’accueil',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Cet écran n’a pas pu s’afficher. Vos commandes ne sont pas perdues.',
  },
};
