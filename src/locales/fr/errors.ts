import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  codes: {
    already_invited:
      'Cette personne est déjà invitée par un autre commerce. Annulez d’abord cette invitation.',
    camera_permission_denied:
      'Autorisez l’appareil photo dans les réglages du téléphone pour prendre une photo.',
    capture_declined: 'La banque du client a refusé le paiement.',
    capture_pending: 'Le paiement par carte est en cours de confirmation.',
    catalogue_changed:
      'Le catalogue a changé sur un autre appareil. Vérifiez, puis enregistrez à nouveau.',
    catalogue_full: 'Un catalogue est limité à 20\u00A0000 articles et 500 catégories.',
    category_not_empty:
      'Cette catégorie contient maintenant des articles. Choisissez quoi en faire.',
    conflict: 'Cet élément a changé entre-temps. Actualisez, puis réessayez.',
    email_not_sent: 'L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse et réessayez.',
    email_taken: 'Un compte utilise déjà cet e-mail.',
    empty_spreadsheet: 'Ce fichier ne contient aucun produit.',
    export_too_large: 'Trop de ventes pour un seul fichier. Exportez semaine par semaine.',
    forbidden: 'Votre compte ne permet pas cette action.',
    internal_error: 'Le service rencontre un problème. Réessayez dans un instant.',
    invalid_credentials: 'L’e-mail ou le mot de passe est incorrect.',
    invalid_transition: 'Cette commande a changé entre-temps.',
    last_operator: 'Le seul compte opérateur ne peut pas être supprimé.',
    no_connection: 'Pas de connexion',
    not_found: 'Cet élément n’est plus disponible.',
    payload_too_large: 'Ce fichier est trop volumineux.',
    payment_timeout:
      'Votre banque n’a pas répondu à temps. Rien n’a été débité. Réessayez ou payez à la voiture.',
    service_unavailable: 'Le service est très sollicité. Réessayez dans un instant.',
    shop_busy: 'Ce commerce a trop de commandes en cours. Réessayez dans quelques minutes.',
    shop_closed: 'Ce commerce ne prend plus de commandes pour le moment.',
    shop_limit_reached:
      'Le nombre maximal de commerces est atteint. Demandez à votre administrateur de l’augmenter.',
    spreadsheet_too_large:
      'Ce classeur est trop lourd. Ne gardez que la feuille des produits, ou enregistrez-le en CSV.',
    team_full: 'Ce commerce a atteint sa limite de membres et d’invitations.',
    too_many_open_orders:
      'Vous avez trop de commandes en cours. Commencez par en retirer ou en annuler une.',
    too_many_requests: 'Trop de tentatives. Patientez quelques minutes, puis réessayez.',
    too_many_rows: 'Ce fichier dépasse 20\u00A0000 lignes.',
    unauthorized: 'Votre session a expiré. Reconnectez-vous.',
    unknown: 'Un problème est survenu. Veuillez réessayer.',
    unsupported_spreadsheet:
      'Enregistrez-le en CSV ou Excel (.xlsx), sans mot de passe, puis réessayez.',
    validation_error: 'Certaines informations sont à corriger.',
    vehicle_limit_reached: 'Supprimez un véhicule avant d’en ajouter un autre.',
  },
  fields: {
    address_not_found: 'Adresse introuvable. Vérifiez le code postal et la ville.',
    below_minimum_amount: 'Ce montant est trop faible pour un paiement par carte.',
    card_unavailable: 'Le paiement par carte est indisponible. Vous pouvez payer à la voiture.',
    email_taken: 'Un compte utilise déjà cet e-mail.',
    greater_than_equal: 'Cette valeur est trop basse.',
    image_too_large: 'Cette photo est trop grande. Choisissez-en une autre.',
    invalid: 'Vérifiez cette valeur.',
    invalid_code: 'Ce code est incorrect ou a expiré. Vérifiez-le, ou demandez-en un nouveau.',
    invalid_email: 'Saisissez un e-mail de la forme nom@exemple.fr.',
    invalid_image: 'Choisissez une photo JPEG, PNG ou WebP.',
    invalid_phone:
      'Saisissez un numéro valide. Pour l’étranger, commencez par l’indicatif, par exemple +32.',
    invalid_plate: 'Utilisez seulement des lettres, des chiffres, des espaces et des tirets.',
    less_than_equal: 'Cette valeur est trop élevée.',
    missing: 'Champ obligatoire.',
    pickup_in_past: 'Cette heure de retrait est passée. Choisissez-en une autre.',
    pickup_not_today: 'Choisissez une heure de retrait aujourd’hui.',
    pickup_outside_hours: 'Le commerce est fermé à cette heure. Choisissez-en une autre.',
    pickup_too_far: 'Choisissez un emplacement à moins de 500\u00A0m du commerce.',
    plate_taken: 'Vous avez déjà enregistré ce véhicule.',
    string_too_long: 'Ce texte est trop long.',
    string_too_short: 'Ce texte est trop court.',
    unknown_category: 'Cette catégorie a été supprimée. Choisissez-en une autre.',
    weak_password: 'Il faut au moins une lettre et un chiffre.',
    wrong_password: 'Ce mot de passe est incorrect.',
  },
};
