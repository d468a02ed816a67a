// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const constraints = {
  AcceptOrderRequest: { lines: { maxItems: 30 }, preparationMinutes: { maximum: 240, minimum: 0 } },
  AcceptedLineRequest: { acceptedQty: { maximum: 20, minimum: 0 } },
  ArriveRequest: { parkingNote: { maxLength: 140 } },
  CategoryOrderRequest: { categoryIds: { maxItems: 500 } },
  ChangePasswordRequest: {
    currentPassword: { maxLength: 128, minLength: 1 },
    newPassword: { maxLength: 128, minLength: 8 },
  },
  CreateCategoryRequest: {
    name: { maxLength: 80, minLength: 1 },
    sort: { maximum: 1000000, minimum: 0 },
  },
  CreateItemRequest: {
    name: { maxLength: 120, minLength: 1 },
    priceCents: { maximum: 1000000, minimum: 1 },
    description: { maxLength: 500 },
    reference: { maxLength: 64, minLength: 1 },
    barcode: { maxLength: 32, minLength: 1 },
    netQuantity: { maximum: 100000, minimum: 0.001 },
    allergens: { maxItems: 14 },
  },
  ForgotPasswordRequest: { email: { maxLength: 254 } },
  ItemOrderRequest: { itemIds: { maxItems: 20000 } },
  OpeningInterval: { day: { maximum: 6, minimum: 0 } },
  OrderLineRequest: { qty: { maximum: 20, minimum: 1 }, note: { maxLength: 140 } },
  ParkingNoteRequest: { parkingNote: { maxLength: 140 } },
  PlaceOrderRequest: {
    lines: { maxItems: 30, minItems: 1 },
    expectedTotalCents: { maximum: 1000000000, minimum: 0 },
    paymentToken: { maxLength: 2000 },
    tenderedCents: { maximum: 1000000000, minimum: 0 },
  },
  RefuseOrderRequest: { reason: { maxLength: 140, minLength: 1 } },
  ResetPasswordRequest: {
    email: { maxLength: 254 },
    code: { maxLength: 20, minLength: 1 },
    password: { maxLength: 128, minLength: 8 },
  },
  SignInRequest: { email: { maxLength: 254 }, password: { maxLength: 128, minLength: 1 } },
  SignUpRequest: {
    lastName: { maxLength: 50, minLength: 1 },
    firstName: { maxLength: 50, minLength: 1 },
    phone: { maxLength: 30, minLength: 1 },
    email: { maxLength: 254 },
    password: { maxLength: 128, minLength: 8 },
  },
  UpdateCategoryRequest: {
    name: { maxLength: 80, minLength: 1 },
    sort: { maximum: 1000000, minimum: 0 },
  },
  UpdateItemRequest: {
    name: { maxLength: 120, minLength: 1 },
    priceCents: { maximum: 1000000, minimum: 1 },
    description: { maxLength: 500 },
    reference: { maxLength: 64, minLength: 1 },
    barcode: { maxLength: 32, minLength: 1 },
    netQuantity: { maximum: 100000, minimum: 0.001 },
    allergens: { maxItems: 14 },
  },
  UpdateProfileRequest: {
    lastName: { maxLength: 50, minLength: 1 },
    firstName: { maxLength: 50, minLength: 1 },
    phone: { maxLength: 30, minLength: 1 },
  },
  UserResponse: { vehicles: { maxItems: 10 } },
  VehicleRequest: {
    plate: { maxLength: 12, minLength: 1 },
    colour: { maxLength: 30, minLength: 1 },
    model: { maxLength: 40 },
  },
} as const;
