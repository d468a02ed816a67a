// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const constraints = {
  OpeningInterval: { day: { maximum: 6, minimum: 0 } },
  SignInRequest: { email: { maxLength: 254 }, password: { maxLength: 128, minLength: 1 } },
  SignUpRequest: {
    lastName: { maxLength: 50, minLength: 1 },
    firstName: { maxLength: 50, minLength: 1 },
    phone: { maxLength: 30, minLength: 1 },
    email: { maxLength: 254 },
    password: { maxLength: 128, minLength: 8 },
  },
} as const;
