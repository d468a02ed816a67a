import type { tracking as english } from '../en/tracking';

export const tracking: typeof english = {
  title: 'Suivi de commande',
  subtitle: 'N°\u00A0{{number}}',
  callShop: 'Appeler le commerce',
  callName: 'Appeler {{name}}',
  driveTo: 'Itinéraire vers {{name}}',
  notFound: {
    title: 'Commande introuvable',
    message: 'Elle appartient peut-être à un autre\u00A0compte.',
    action: 'Voir mes commandes',
  },
  earlierOrder: {
    title: 'Votre commande précédente a bien été envoyée',
    message:
      'La connexion a été coupée avant sa confirmation\u00A0: la voici. Votre panier actuel est conservé et n’a pas été commandé.',
    viewOrder: 'Voir cette commande',
    viewCart: 'Revenir à mon panier',
  },
  hero: {
    pickupAt: 'Retrait à {{time}}',
    submitted: {
      title: 'Commande envoyée',
      message: 'Nous vous prévenons dès que le commerçant répond.',
    },
    accepted: {
      title: 'En préparation',
      message: 'Nous vous prévenons dès qu’elle est prête.',
      readyAt: 'Elle devrait être prête à {{time}}.',
    },
    ready: {
      title: 'C’est prêt\u00A0!',
      message: 'Garez-vous devant le commerce et restez au volant.',
    },
    arrived: {
      title: 'Le commerçant est\u00A0prévenu',
      message: 'Sa réponse s’affichera\u00A0ici.',
    },
    handed_over: {
      title: 'Bonne route\u00A0!',
      message: 'Votre commande vous a\u00A0été\u00A0remise.',
    },
    refused: {
      title: 'Commande refusée',
      message: 'Motif\u00A0: «\u00A0{{reason}}\u00A0»',
    },
    cancelled: { title: 'Commande annulée', message: 'Vous l’avez annulée. Vous ne devez rien.' },
    expired: {
      title: 'Commande expirée',
      message: 'Le commerçant n’a pas répondu à temps. Vous ne devez rien.',
    },
    cannot_fulfil: {
      title: 'Commande non honorée',
      message: 'Le commerçant n’a finalement pas pu la préparer. Vous ne devez rien.',
    },
    no_show: {
      title: 'Commande non retirée',
      message: 'Personne n’est venu la chercher. Elle\u00A0a\u00A0été clôturée.',
    },
    collected_inside: {
      title: 'Retirée en boutique',
      message: 'Vous l’avez récupérée au comptoir. À\u00A0bientôt\u00A0!',
    },
  },
  countdown: {
    answer: {
      remaining: 'Réponse d’ici {{minutes}}\u00A0min',
      overdue: 'Nous vérifions sa réponse',
    },
    preparation: {
      remaining: 'Encore {{minutes}}\u00A0min environ',
      overdue: 'Un peu plus long que prévu',
    },
    delivery: {
      remaining: 'Encore {{minutes}}\u00A0min environ',
      overdue: 'D’un instant à l’autre',
    },
  },
  timeline: {
    label: 'Avancement de la commande',
    accepted: 'Acceptée',
    collected_inside: 'En boutique',
    upcoming: 'à venir',
  },
  missingItems: {
    title_one: '{{count}} article manquant',
    title_other: '{{count}} articles manquants',
    message: 'Il manque {{items}}. Vous payez {{total}} au lieu de {{orderedTotal}}.',
  },
  eta: {
    title: 'Je suis en route',
    prompt: 'Dans combien de temps arrivez-vous\u00A0?',
    shared: 'Le commerçant vous attend à\u00A0{{time}}.',
    minutes: '{{minutes}}\u00A0min',
    minutesLabel: 'Je suis en route, {{minutes}}\u00A0min',
  },
  stoppingPoint: {
    title: 'Où s’arrêter',
    map: 'Plan du point d’arrêt de {{name}}',
    photo: 'Photo du point d’arrêt',
    directions: 'Itinéraire',
  },
  receipt: {
    title: 'Votre commande',
    pastTitle: 'Commande du {{date}}',
    proofOfAge: '18+\u00A0: prévoyez une pièce d’identité',
  },
  payment: {
    held: 'Un montant de {{amount}} est réservé sur votre carte. Il ne sera débité que si le commerçant accepte.',
    paidByCard: 'Votre carte a été débitée de {{amount}}.',
    releasePending: 'Aucun débit\u00A0: le montant réservé sur votre carte va être libéré.',
    released: 'Aucun débit. Votre banque peut mettre quelques jours à libérer le montant réservé.',
    refundPending: 'Le remboursement de {{amount}} sur votre carte est en cours.',
    refunded:
      'Votre carte a été remboursée de {{amount}}. Comptez quelques jours pour le voir sur votre compte.',
    dueAtCar: 'Réglez {{amount}} à la voiture, en espèces ou par carte.',
    dueBy: {
      card: 'Le commerçant viendra avec le terminal de paiement.',
      cash: 'Réglez {{amount}} en espèces à la voiture.',
    },
    dueWithChange: 'Vous payez avec {{tendered}}. On vous rendra {{change}}.',
    paidAtCar: 'Vous avez réglé {{amount}} à la voiture.',
    paidInShop: 'Vous avez réglé {{amount}} en boutique.',
    nothingDue: 'Aucun paiement n’a été encaissé.',
  },
  cancellation: {
    open: 'Annuler',
    title: 'Annuler cette commande\u00A0?',
    message: {
      card_in_app: 'Le commerçant sera prévenu, et le montant réservé sur votre carte sera libéré.',
      pay_at_car: 'Le commerçant sera prévenu, et vous ne devrez rien.',
    },
    confirm: 'Annuler la commande',
    keep: 'Garder ma commande',
  },
  arrival: {
    open: 'Je suis devant',
    enabledHint: 'Appuyez dès que vous êtes à l’arrêt',
    disabledHint: 'Disponible dès que la commande est prête',
    title: 'Aidez-nous à vous repérer',
    subtitle: 'C’est bien votre véhicule\u00A0?',
    vehicleNeeded: 'Décrivez votre véhicule.',
    changeVehicle: 'Changer',
    changeVehicleLabel: 'Changer le véhicule {{plate}}',
    confirm: 'Prévenir le commerçant',
  },
  parkingNote: {
    label: 'Emplacement (facultatif)',
    placeholder: 'Ex. Place 4',
    suggestions: {
      inFront: 'Juste devant',
      acrossStreet: 'En face',
      hazardLights: 'En warnings',
    },
    none: 'Emplacement non précisé',
    add: 'Ajouter',
    edit: 'Modifier',
    addLabel: 'Ajouter l’emplacement',
    editLabel: 'Modifier l’emplacement',
    title: 'Où est votre véhicule\u00A0?',
    save: 'Prévenir le commerçant',
    saved: 'Emplacement transmis au commerçant',
  },
  waiting: {
    number: 'Votre numéro de commande',
    numberLabel: 'Votre numéro de commande est {{number}}',
    elapsed: 'En attente depuis {{duration}}',
    comingNow: 'On arrive tout de suite',
    comingIn_one: 'On arrive dans {{count}}\u00A0minute',
    comingIn_other: 'On arrive dans {{count}}\u00A0minutes',
    stayInCar: 'Restez au volant et montrez ce\u00A0numéro.',
    screenStaysOn: 'Votre écran reste allumé pendant l’attente',
    overdue: 'L’attente est plus longue que prévu.',
    remindedStaff: 'Toujours pas de réponse. Nous avons relancé le\u00A0commerçant.',
  },
  summary: { share: 'Partager le récapitulatif', signature: 'Commandé avec Auvolant' },
};
