import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  codes: {
    camera_permission_denied:
      'Autorisez l’appareil photo dans les réglages du téléphone pour prendre une photo.',
    conflict: 'Cet élément a changé entre-temps. Actualisez, puis réessayez.',
    forbidden: 'Votre compte ne permet pas cette action.',
    invalid_transition: 'Cette commande a changé entre-temps.',
    no_connection: 'Pas de connexion',
    not_found: 'Cet élément n’est plus disponible.',
    payload_too_large: 'Ce fichier est trop volumineux.',
    service_unavailable: 'Le service est très sollicité. Réessayez dans un instant.',
    too_many_requests: 'Trop de tentatives. Patientez quelques minutes, puis réessayez.',
    unauthorized: 'Votre session a pris fin. Reconnectez-vous.',
    unknown: 'Un problème est survenu. Veuillez réessayer.',
    validation_error: 'Certaines informations sont à corriger.',
  },
  fields: {
    greater_than_equal: 'Cette valeur est trop basse.',
    invalid: 'Vérifiez cette valeur.',
    less_than_equal: 'Cette valeur est trop élevée.',
    missing: 'Ce champ est obligatoire.',
    string_too_long: 'Ce texte est trop long.',
    string_too_short: 'Ce texte est trop court.',
  },
};
