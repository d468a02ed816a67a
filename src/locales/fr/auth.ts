import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  welcome: {
    brand: 'Auvolant',
    title: 'Vos commerçants, jusqu’à votre voiture.',
    subtitle:
      'Commandez au prix de la boutique. Sur place, un geste suffit et vous restez au volant.',
  },
  fields: {
    lastName: 'Nom',
    firstName: 'Prénom',
    phone: 'Téléphone',
    phonePlaceholder: 'Ex. 06 12 34 56 78',
    email: 'E-mail',
    emailPlaceholder: 'nom@exemple.fr',
    password: 'Mot de passe',
    newPassword: 'Nouveau mot de passe',
    passwordConfirmation: 'Confirmez le mot de passe',
    passwordMismatch: 'Les deux mots de passe sont différents.',
  },
  passwordRules: {
    length: '{{minLength}} caractères ou plus',
    letter: 'Une lettre',
    digit: 'Un chiffre',
    met: '{{rule}} : c’est bon',
    unmet: '{{rule}} : à ajouter',
    error: 'Il faut au moins {{minLength}} caractères, dont une lettre et un chiffre.',
  },
  signUp: {
    title: 'Créez votre compte',
    subtitle: 'Sans abonnement ni frais.',
    action: 'Créer un compte',
    signInInstead: 'Se connecter avec cet e-mail',
  },
  signIn: {
    title: 'Ravis de vous revoir',
    subtitle: 'Connectez-vous à votre compte.',
    action: 'Se connecter',
    noAccount: 'Première visite ?',
    expiredTitle: 'Votre session a expiré',
    expiredMessage: 'Reconnectez-vous pour continuer.',
  },
  forgot: {
    title: 'Mot de passe oublié',
    subtitle:
      'Indiquez l’e-mail de votre compte : vous recevrez un code pour choisir un nouveau mot de passe.',
    action: 'Recevoir un code',
    hasCode: 'J’ai déjà un code',
  },
  reset: {
    title: 'Vérifiez vos e-mails',
    subtitle: 'Si vous avez un compte, un code vient d’être envoyé à l’adresse\n{{email}}',
    code: 'Code',
    codeHint:
      'Ce code à 8 chiffres est valable 30 minutes. Rien reçu\u00A0? Regardez dans vos indésirables.',
    action: 'Changer le mot de passe',
    resend: 'Renvoyer un code',
    resent: 'Nouveau code envoyé',
    done: 'Mot de passe modifié',
  },
  invitation: {
    open: 'J’ai une invitation',
    title: 'Rejoignez l’équipe',
    subtitle: 'Utilisez l’adresse e-mail qui a reçu l’invitation.',
    code: 'Code d’invitation',
    codeHint: 'Les 8 chiffres indiqués dans l’e-mail d’invitation.',
    action: 'Rejoindre le commerce',
  },
};
