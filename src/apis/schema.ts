// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/orders/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Order */
        get: operations["get_order"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Orders */
        get: operations["list_orders"];
        put?: never;
        /** Place Order */
        post: operations["place_order"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/board": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Board */
        get: operations["get_board"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Order */
        post: operations["accept_order"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Order Ready */
        post: operations["mark_order_ready"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}/arrive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Announce Arrival */
        post: operations["announce_arrival"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}/handover": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Hand Over Order */
        post: operations["hand_over_order"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}/refuse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refuse Order */
        post: operations["refuse_order"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Order */
        post: operations["cancel_order"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}/terminate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Terminate Order */
        post: operations["terminate_order"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}/eta": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Share Eta */
        post: operations["share_eta"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}/arrival-response": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Respond To Arrival */
        post: operations["respond_to_arrival"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}/parking-note": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Correct Parking Note */
        put: operations["correct_parking_note"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}/lines/{lineId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Set Line Packed */
        patch: operations["set_line_packed"];
        trace?: never;
    };
    "/shops": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Shops */
        get: operations["list_shops"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Shop */
        get: operations["get_shop"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Shop */
        patch: operations["update_shop"];
        trace?: never;
    };
    "/me/favourite-shops": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Favourite Shops */
        get: operations["list_favourite_shops"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/favourite-shops/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add Favourite Shop */
        put: operations["add_favourite_shop"];
        post?: never;
        /** Remove Favourite Shop */
        delete: operations["remove_favourite_shop"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/catalogue/import/columns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Read Import Columns
         * @description List the columns of a CSV or XLSX file, each with the field that its title suggests.
         */
        post: operations["read_import_columns"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/catalogue/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Import Catalogue
         * @description Create and update items from a CSV or XLSX file, in one transaction.
         */
        post: operations["import_catalogue"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/catalogue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Catalogue */
        get: operations["get_catalogue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/catalogue/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Catalogue */
        get: operations["export_catalogue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/categories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Category */
        post: operations["create_category"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/category-order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Reorder Categories */
        put: operations["reorder_categories"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/categories/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete Category
         * @description A category that has items needs `moveItemsTo` or `deleteItems`; without either it is 409.
         */
        delete: operations["delete_category"];
        options?: never;
        head?: never;
        /** Update Category */
        patch: operations["update_category"];
        trace?: never;
    };
    "/categories/{id}/item-order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Reorder Items */
        put: operations["reorder_items"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Item */
        post: operations["create_item"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Item */
        delete: operations["delete_item"];
        options?: never;
        head?: never;
        /** Update Item */
        patch: operations["update_item"];
        trace?: never;
    };
    "/items/{id}/sold-out-today": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mark Item Sold Out Today
         * @description Make the item unavailable until the shop's next midnight, or until `available` is set.
         */
        post: operations["mark_item_sold_out_today"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Item Photo */
        put: operations["set_item_photo"];
        post?: never;
        /** Remove Item Photo */
        delete: operations["remove_item_photo"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/sales": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Sales */
        get: operations["get_sales"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/sales/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Order History */
        get: operations["search_order_history"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/sales/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Sales */
        get: operations["export_sales"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Up */
        post: operations["sign_up"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In */
        post: operations["sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Password Reset
         * @description Email a reset code. The answer is the same whether or not the account exists.
         */
        post: operations["request_password_reset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reset Password
         * @description Set a new password, revoke every token of the account, and sign this device in.
         */
        post: operations["reset_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Me */
        get: operations["get_me"];
        put?: never;
        post?: never;
        /**
         * Delete Account
         * @description Erase every personal field. An active order is a 409.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /** Update Profile */
        patch: operations["update_profile"];
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export User Data */
        get: operations["export_user_data"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Change Password
         * @description Set a new password, and revoke the tokens of the account's other devices.
         */
        post: operations["change_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/vehicle": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Save Last Used Vehicle
         * @description Add or update the vehicle with this plate, and make it the preselected one.
         *
         *     When the list is full, a new plate replaces the least recently used vehicle.
         */
        put: operations["save_last_used_vehicle"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add Vehicle
         * @description Add a vehicle and make it the preselected one. A full list is a 409.
         */
        post: operations["add_vehicle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/vehicles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Vehicle */
        put: operations["update_vehicle"];
        post?: never;
        /** Delete Vehicle */
        delete: operations["delete_vehicle"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shops/{id}/photos/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upload Shop Photo */
        put: operations["upload_shop_photo"];
        post?: never;
        /** Delete Shop Photo */
        delete: operations["delete_shop_photo"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/shops": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Partners */
        get: operations["list_partners"];
        put?: never;
        /** Create Shop */
        post: operations["create_shop"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/shops/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Partner */
        get: operations["get_partner"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/shops/{id}/suspend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suspend Shop */
        post: operations["suspend_shop"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/shops/{id}/reactivate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reactivate Shop */
        post: operations["reactivate_shop"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/shops/{id}/staff/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove Staff Member */
        delete: operations["remove_staff_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/shops/{id}/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Invitation */
        post: operations["create_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/invitations/{id}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Resend Invitation */
        post: operations["resend_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/invitations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Invitation */
        delete: operations["revoke_invitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/accept-invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Invitation */
        post: operations["accept_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/addresses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Addresses */
        get: operations["list_addresses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Overview */
        get: operations["get_overview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/orders/{number}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Look Up Order */
        get: operations["look_up_order"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Notifications */
        get: operations["list_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{id}/acknowledge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Acknowledge Notification */
        post: operations["acknowledge_notification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register Push Token */
        put: operations["register_push_token"];
        post?: never;
        /** Remove Push Token */
        delete: operations["remove_push_token"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Stream Events */
        get: operations["stream_events"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/images/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Image */
        get: operations["get_image"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/config": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Config */
        get: operations["get_config"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check Liveness */
        get: operations["check_liveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AcceptInvitationRequest */
        AcceptInvitationRequest: {
            /** Lastname */
            lastName: string;
            /** Firstname */
            firstName: string;
            /** Phone */
            phone: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
            /** Code */
            code: string;
        };
        /** AcceptOrderRequest */
        AcceptOrderRequest: {
            /**
             * Lines
             * @description A line that is not listed is accepted in full.
             */
            lines?: components["schemas"]["AcceptedLineRequest"][] | null;
            /**
             * Preparationminutes
             * @description Defaults to the shop's.
             */
            preparationMinutes?: number | null;
        };
        /** AcceptedLineRequest */
        AcceptedLineRequest: {
            /**
             * Lineid
             * Format: uuid
             */
            lineId: string;
            /** Acceptedqty */
            acceptedQty: number;
        };
        /** AcceptedRow */
        AcceptedRow: {
            /** Rownumber */
            rowNumber: number;
            /** Name */
            name: string;
            /** Pricecents */
            priceCents: number;
            /** Categoryname */
            categoryName: string;
        };
        /** AddressListResponse */
        AddressListResponse: {
            /** Items */
            items: components["schemas"]["AddressMatch"][];
        };
        /** AddressMatch */
        AddressMatch: {
            /** Label */
            label: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            matchPrecision: components["schemas"]["MatchPrecision"];
        };
        /**
         * Allergen
         * @description Annex II of Regulation (EU) No 1169/2011.
         * @enum {string}
         */
        Allergen: "gluten" | "crustaceans" | "eggs" | "fish" | "peanuts" | "soybeans" | "milk" | "nuts" | "celery" | "mustard" | "sesame" | "sulphites" | "lupin" | "molluscs";
        /** ArrivalResponseRequest */
        ArrivalResponseRequest: {
            /**
             * Waitminutes
             * @description 0 is coming now.
             * @enum {integer}
             */
            waitMinutes: 0 | 2 | 5;
        };
        /** ArriveRequest */
        ArriveRequest: {
            /** Parkingnote */
            parkingNote?: string | null;
            /** @description Defaults to the order's, then to the last one used. */
            vehicle?: components["schemas"]["VehicleRequest"] | null;
        };
        /**
         * AttentionReason
         * @description Most urgent first.
         * @enum {string}
         */
        AttentionReason: "self_paused" | "stuck_order" | "high_expiry_rate" | "board_offline" | "long_wait";
        /** AuthResponse */
        AuthResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["UserResponse"];
        };
        /** BestSeller */
        BestSeller: {
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /** Name */
            name: string;
            /** Qty */
            qty: number;
            /** Totalcents */
            totalCents: number;
        };
        /** BoardResponse */
        BoardResponse: {
            /**
             * Items
             * @description The shop's active orders, oldest first.
             */
            items: components["schemas"]["OrderResponse"][];
        };
        /** Body_import_catalogue */
        Body_import_catalogue: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_read_import_columns */
        Body_read_import_columns: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_set_item_photo */
        Body_set_item_photo: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_upload_shop_photo */
        Body_upload_shop_photo: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /**
         * CarPaymentMethod
         * @enum {string}
         */
        CarPaymentMethod: "card" | "cash";
        /**
         * CartChangedDetails
         * @description The `details` of `cart_changed`.
         */
        CartChangedDetails: {
            /** Unavailableitemids */
            unavailableItemIds: string[];
            /**
             * Prices
             * @description The current price of every other item.
             */
            prices: components["schemas"]["ItemPrice"][];
            /**
             * Totalcents
             * @description At current prices, without the unavailable items.
             */
            totalCents: number;
        };
        /** CatalogueResponse */
        CatalogueResponse: {
            /** Categories */
            categories: components["schemas"]["CategoryResponse"][];
        };
        /** CategoryOrderRequest */
        CategoryOrderRequest: {
            /** Categoryids */
            categoryIds: string[];
        };
        /** CategoryResponse */
        CategoryResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Sort */
            sort: number;
            /**
             * Items
             * @default []
             */
            items: components["schemas"]["ItemResponse"][];
        };
        /** CategorySummaryResponse */
        CategorySummaryResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Sort */
            sort: number;
        };
        /** ChangePasswordRequest */
        ChangePasswordRequest: {
            /** Currentpassword */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /** ChangedRow */
        ChangedRow: {
            /** Rownumber */
            rowNumber: number;
            /** Name */
            name: string;
            /** Pricecents */
            priceCents: number;
            /** Categoryname */
            categoryName: string;
            /** Previouspricecents */
            previousPriceCents: number;
            /** Changedfields */
            changedFields: components["schemas"]["ImportField"][];
        };
        /**
         * ClosedReason
         * @enum {string}
         */
        ClosedReason: "suspended" | "not_accepting" | "paused" | "holiday" | "outside_hours";
        /** Closure */
        Closure: {
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             * @description Inclusive.
             */
            endDate: string;
        };
        /** ConfigResponse */
        ConfigResponse: {
            /** Paymentmethods */
            paymentMethods: components["schemas"]["PaymentMethod"][];
            /**
             * Minimumcardamountcents
             * @description Null without `card_in_app`.
             */
            minimumCardAmountCents: number | null;
        };
        /** CreateCategoryRequest */
        CreateCategoryRequest: {
            /** Name */
            name: string;
            /**
             * Sort
             * @description By default, after the others.
             */
            sort?: number | null;
        };
        /** CreateInvitationRequest */
        CreateInvitationRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** CreateItemRequest */
        CreateItemRequest: {
            /**
             * Categoryid
             * Format: uuid
             */
            categoryId: string;
            /** Name */
            name: string;
            /** Pricecents */
            priceCents: number;
            /**
             * Description
             * @default
             */
            description?: string;
            /**
             * Available
             * @default true
             */
            available?: boolean;
            /** Reference */
            reference?: string | null;
            /** Barcode */
            barcode?: string | null;
            /** Netquantity */
            netQuantity?: number | null;
            netQuantityUnit?: components["schemas"]["QuantityUnit"] | null;
            /**
             * Allergens
             * @description null is not provided; [] is none.
             */
            allergens?: components["schemas"]["Allergen"][] | null;
            /**
             * Agerestricted
             * @default false
             */
            ageRestricted?: boolean;
        };
        /** CreateShopRequest */
        CreateShopRequest: {
            /** Name */
            name: string;
            /** Category */
            category: string;
            /**
             * Address
             * @description Geocoded, unless `lat` and `lng` are given.
             */
            address: string;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /** Phone */
            phone?: string | null;
        };
        /** DailySales */
        DailySales: {
            /** Totalcents */
            totalCents: number;
            /** Ordercount */
            orderCount: number;
            /**
             * Date
             * Format: date
             */
            date: string;
        };
        /** DataExportResponse */
        DataExportResponse: {
            /**
             * Exportedat
             * Format: date-time
             */
            exportedAt: string;
            user: components["schemas"]["UserResponse"];
            /** Orders */
            orders: components["schemas"]["OrderResponse"][];
            /** Favouriteshops */
            favouriteShops: components["schemas"]["ExportedShop"][];
            /** Notifications */
            notifications: components["schemas"]["ExportedNotification"][];
            /** Devices */
            devices: components["schemas"]["ExportedDevice"][];
        };
        /**
         * DeclineReason
         * @enum {string}
         */
        DeclineReason: "card_declined" | "insufficient_funds" | "expired_card" | "invalid_token" | "invalid_amount" | "authorisation_unavailable";
        /** DeleteAccountRequest */
        DeleteAccountRequest: {
            /** Password */
            password: string;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Fields */
            fields: components["schemas"]["FieldError"][] | null;
            /** Details */
            details: {
                [key: string]: unknown;
            } | null;
        };
        /** EtaRequest */
        EtaRequest: {
            /**
             * Etaminutes
             * @enum {integer}
             */
            etaMinutes: 5 | 10 | 15;
        };
        /**
         * EventType
         * @enum {string}
         */
        EventType: "connected" | "order_changed" | "shop_changed" | "notification_sent" | "session_revoked";
        /** ExportedDevice */
        ExportedDevice: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Lastusedat
             * Format: date-time
             */
            lastUsedAt: string;
            /** Pushtoken */
            pushToken: string | null;
            /** Pushplatform */
            pushPlatform: string | null;
        };
        /** ExportedNotification */
        ExportedNotification: {
            kind: components["schemas"]["NotificationKind"];
            /** Orderid */
            orderId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ExportedShop */
        ExportedShop: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /** FavouriteShopsResponse */
        FavouriteShopsResponse: {
            /** Shopids */
            shopIds: string[];
        };
        /** FieldError */
        FieldError: {
            /** Field */
            field: string;
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /** ForgotPasswordRequest */
        ForgotPasswordRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** HandoverRequest */
        HandoverRequest: {
            /**
             * Paymentcollected
             * @description True for `pay_at_car`.
             */
            paymentCollected?: boolean | null;
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @default ok
             * @constant
             */
            status: "ok";
        };
        /**
         * IdempotencyConflictDetails
         * @description The `details` of `idempotency_conflict`.
         */
        IdempotencyConflictDetails: {
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
        };
        /** ImportColumn */
        ImportColumn: {
            /** Index */
            index: number;
            /**
             * Title
             * @description Empty when the file has no header row.
             */
            title: string;
            /** Samples */
            samples: string[];
            /**
             * Excludestax
             * @description Such a column cannot be mapped to `price`.
             */
            excludesTax: boolean;
            /** @description The field that the title suggests. */
            field: components["schemas"]["ImportField"] | null;
        };
        /** ImportColumnsResponse */
        ImportColumnsResponse: {
            /** Sheetname */
            sheetName: string | null;
            /** Rowcount */
            rowCount: number;
            /** Columns */
            columns: components["schemas"]["ImportColumn"][];
        };
        /**
         * ImportField
         * @enum {string}
         */
        ImportField: "name" | "price" | "category" | "reference" | "barcode" | "variant" | "description" | "available" | "netQuantity" | "allergens" | "ageRestricted";
        /** ImportReport */
        ImportReport: {
            /**
             * Applied
             * @default false
             */
            applied: boolean;
            /**
             * New
             * @default []
             */
            new: components["schemas"]["AcceptedRow"][];
            /**
             * Changed
             * @default []
             */
            changed: components["schemas"]["ChangedRow"][];
            /**
             * Unchanged
             * @default []
             */
            unchanged: components["schemas"]["AcceptedRow"][];
            /**
             * Rejected
             * @default []
             */
            rejected: components["schemas"]["RejectedRow"][];
        };
        /**
         * InvalidTransitionDetails
         * @description The `details` of `invalid_transition`.
         */
        InvalidTransitionDetails: {
            status: components["schemas"]["OrderStatus"];
            /** Isterminated */
            isTerminated: boolean;
        };
        /** InvitationResponse */
        InvitationResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** ItemOrderRequest */
        ItemOrderRequest: {
            /** Itemids */
            itemIds: string[];
        };
        /** ItemPrice */
        ItemPrice: {
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /** Pricecents */
            priceCents: number;
        };
        /** ItemResponse */
        ItemResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Shopid
             * Format: uuid
             */
            shopId: string;
            /**
             * Categoryid
             * Format: uuid
             */
            categoryId: string;
            /** Name */
            name: string;
            /** Description */
            description: string;
            /** Pricecents */
            priceCents: number;
            /** Sort */
            sort: number;
            /** Available */
            available: boolean;
            /** Soldoutuntil */
            soldOutUntil: string | null;
            /** Reference */
            reference: string | null;
            /** Barcode */
            barcode: string | null;
            /** Netquantity */
            netQuantity: number | null;
            netQuantityUnit: components["schemas"]["QuantityUnit"] | null;
            /**
             * Allergens
             * @description null is not provided; [] is none.
             */
            allergens: components["schemas"]["Allergen"][] | null;
            /** Agerestricted */
            ageRestricted: boolean;
            /** Photourl */
            readonly photoUrl: string | null;
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "en" | "fr";
        /** LiveEvent */
        LiveEvent: {
            type: components["schemas"]["EventType"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /**
         * MatchPrecision
         * @description What a position points at.
         *
         *     houseNumber: the address. street: the nearest known number, or the middle of the street.
         *     town: the centre of the town or district. postcode: another town with the same postcode.
         * @enum {string}
         */
        MatchPrecision: "houseNumber" | "street" | "town" | "postcode";
        /**
         * NotificationKind
         * @enum {string}
         */
        NotificationKind: "submitted" | "accepted" | "refused" | "ready" | "arrived" | "cancelled" | "expired" | "terminated" | "arrival_reminder" | "arrival_response" | "shop_paused";
        /** NotificationListResponse */
        NotificationListResponse: {
            /**
             * Items
             * @description The 50 newest, newest first.
             */
            items: components["schemas"]["NotificationResponse"][];
        };
        /** NotificationResponse */
        NotificationResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Orderid */
            orderId: string | null;
            kind: components["schemas"]["NotificationKind"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Sentat */
            sentAt: string | null;
            /** Delivered */
            delivered: boolean;
            /** Acknowledgedat */
            acknowledgedAt: string | null;
        };
        /**
         * OpenOrderLimitDetails
         * @description The `details` of `too_many_open_orders` and `shop_busy`.
         */
        OpenOrderLimitDetails: {
            /** Limit */
            limit: number;
        };
        /** OpeningInterval */
        OpeningInterval: {
            /**
             * Day
             * @description 0 is Sunday.
             */
            day: number;
            /** Open */
            open: string;
            /**
             * Close
             * @description Exclusive. At or before `open`, it is on the next day.
             */
            close: string;
        };
        /** OrderCustomerResponse */
        OrderCustomerResponse: {
            /**
             * Firstname
             * @description Empty after the account is deleted.
             */
            firstName: string;
            /**
             * Phone
             * @description Only for the shop's staff, while the order is active.
             */
            phone: string | null;
            /** @description The language in which to word a refusal. */
            language: components["schemas"]["Language"];
        };
        /**
         * OrderErrorResponse
         * @description An `ErrorResponse` whose `code` decides the type of `details`.
         */
        OrderErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Fields */
            fields: components["schemas"]["FieldError"][] | null;
            /** Details */
            details: components["schemas"]["InvalidTransitionDetails"] | components["schemas"]["IdempotencyConflictDetails"] | components["schemas"]["ShopClosedDetails"] | components["schemas"]["CartChangedDetails"] | components["schemas"]["OpenOrderLimitDetails"] | components["schemas"]["PaymentDeclinedDetails"] | null;
        };
        /**
         * OrderEventKind
         * @description Every `OrderStatus`, then the changes that keep the status.
         * @enum {string}
         */
        OrderEventKind: "submitted" | "accepted" | "refused" | "ready" | "arrived" | "handed_over" | "cancelled" | "expired" | "terminated" | "eta_shared" | "arrival_response" | "arrival_reminder" | "capture_declined" | "payment_released";
        /** OrderEventResponse */
        OrderEventResponse: {
            /** Id */
            id: number;
            kind: components["schemas"]["OrderEventKind"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** @description Null when the server acted by itself. */
            actorRole: components["schemas"]["Role"] | null;
            /**
             * Actorfirstname
             * @description Empty after the account is deleted.
             */
            actorFirstName: string | null;
        };
        /** OrderLineRequest */
        OrderLineRequest: {
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /** Qty */
            qty: number;
            /** Note */
            note?: string | null;
        };
        /** OrderLineResponse */
        OrderLineResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orderid
             * Format: uuid
             */
            orderId: string;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /** Namesnapshot */
            nameSnapshot: string;
            /** Unitpricecents */
            unitPriceCents: number;
            /** Qty */
            qty: number;
            /**
             * Acceptedqty
             * @description Equal to `qty` unless staff accepted less.
             */
            acceptedQty: number;
            /** Note */
            note: string | null;
            /** Agerestricted */
            ageRestricted: boolean;
            /** Packed */
            packed: boolean;
        };
        /** OrderListResponse */
        OrderListResponse: {
            /**
             * Items
             * @description Newest first.
             */
            items: components["schemas"]["OrderResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** OrderLookupResponse */
        OrderLookupResponse: {
            order: components["schemas"]["OrderResponse"];
            /**
             * Events
             * @description Oldest first.
             */
            events: components["schemas"]["OrderEventResponse"][];
        };
        /** OrderResponse */
        OrderResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: string;
            /**
             * Customerid
             * Format: uuid
             */
            customerId: string;
            /**
             * Shopid
             * Format: uuid
             */
            shopId: string;
            shop: components["schemas"]["OrderShopResponse"];
            customer: components["schemas"]["OrderCustomerResponse"];
            /** Lines */
            lines: components["schemas"]["OrderLineResponse"][];
            status: components["schemas"]["OrderStatus"];
            /**
             * Totalcents
             * @description The sum over `acceptedQty`.
             */
            totalCents: number;
            /** Allowmissingitems */
            allowMissingItems: boolean;
            /** Refusereason */
            refuseReason: string | null;
            terminationReason: components["schemas"]["TerminationReason"] | null;
            paymentMethod: components["schemas"]["PaymentMethod"];
            paymentStatus: components["schemas"]["PaymentStatus"];
            /** Paymentref */
            paymentRef: string | null;
            carPaymentMethod: components["schemas"]["CarPaymentMethod"] | null;
            /** Tenderedcents */
            tenderedCents: number | null;
            /** @description Why `accept` last failed. */
            captureDeclineReason: components["schemas"]["DeclineReason"] | null;
            /**
             * Isreleasepending
             * @description The release or refund is being retried.
             */
            isReleasePending: boolean;
            vehicleSnapshot: components["schemas"]["OrderVehicleResponse"] | null;
            /** Parkingnote */
            parkingNote: string | null;
            /**
             * Pickupat
             * @description Null is as soon as possible.
             */
            pickupAt: string | null;
            /** Expectedreadyat */
            expectedReadyAt: string | null;
            /** Etaminutes */
            etaMinutes: number | null;
            /**
             * Etaat
             * @description When the customer expects to arrive.
             */
            etaAt: string | null;
            /**
             * Waitminutes
             * @description Counted from `arrivalRespondedAt`.
             */
            waitMinutes: number | null;
            /** Arrivalrespondedat */
            arrivalRespondedAt: string | null;
            /**
             * Arrivalremindedat
             * @description When staff were alerted again.
             */
            arrivalRemindedAt: string | null;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /**
             * Expiresat
             * Format: date-time
             * @description Applies while the status is `submitted`.
             */
            expiresAt: string;
            /** Acceptedat */
            acceptedAt: string | null;
            /** Readyat */
            readyAt: string | null;
            /** Arrivedat */
            arrivedAt: string | null;
            /** Handedoverat */
            handedOverAt: string | null;
            /** Terminatedat */
            terminatedAt: string | null;
            /**
             * Closedat
             * @description When `isActive` became false.
             */
            closedAt: string | null;
            /**
             * Isactive
             * @description False in a final status and after termination.
             */
            readonly isActive: boolean;
            /**
             * Isacceptancepending
             * @description Staff accepted; the capture is being retried.
             */
            readonly isAcceptancePending: boolean;
            /**
             * Orderedtotalcents
             * @description The sum over `qty`.
             */
            readonly orderedTotalCents: number;
            /**
             * Changecents
             * @description The change to bring for `tenderedCents`.
             */
            readonly changeCents: number | null;
        };
        /** OrderShopResponse */
        OrderShopResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Category */
            category: string;
            /** Address */
            address: string;
            /** Phone */
            phone: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Timezone */
            timeZone: string;
            /** Preparationminutes */
            preparationMinutes: number;
            /** Pickupinstructions */
            pickupInstructions: string | null;
            /**
             * Pickuplat
             * @description The stopping point. Null is the shop's door.
             */
            pickupLat: number | null;
            /** Pickuplng */
            pickupLng: number | null;
            /** Pickupphotourl */
            readonly pickupPhotoUrl: string | null;
            /** Coverphotourl */
            readonly coverPhotoUrl: string | null;
        };
        /**
         * OrderStatus
         * @enum {string}
         */
        OrderStatus: "submitted" | "accepted" | "refused" | "ready" | "arrived" | "handed_over" | "cancelled" | "expired";
        /** OrderVehicleResponse */
        OrderVehicleResponse: {
            /** Plate */
            plate: string;
            /** Colour */
            colour: string;
            /** Model */
            model: string | null;
        };
        /** OverviewResponse */
        OverviewResponse: {
            /** Ordercount */
            orderCount: number;
            /**
             * Expiryrate
             * @description From 0 to 1. Null without orders.
             */
            expiryRate: number | null;
            /**
             * Shops
             * @description Shops that need attention come first.
             */
            shops: components["schemas"]["ShopOverviewResponse"][];
        };
        /** PackLineRequest */
        PackLineRequest: {
            /** Packed */
            packed: boolean;
        };
        /** ParkingNoteRequest */
        ParkingNoteRequest: {
            /** Parkingnote */
            parkingNote: string | null;
        };
        /** PartnerDetailResponse */
        PartnerDetailResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Category */
            category: string;
            /** Address */
            address: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Phone */
            phone: string | null;
            /** Timezone */
            timeZone: string;
            status: components["schemas"]["ShopStatus"];
            /** Suspensionreason */
            suspensionReason: string | null;
            /** Hours */
            hours: components["schemas"]["OpeningInterval"][];
            /** Closures */
            closures: components["schemas"]["Closure"][];
            /** Acceptingorders */
            acceptingOrders: boolean;
            /** Pauseduntil */
            pausedUntil: string | null;
            pauseReason: components["schemas"]["PauseReason"] | null;
            /** Preparationminutes */
            preparationMinutes: number;
            /** Maxopenorders */
            maxOpenOrders: number | null;
            /** Pickupinstructions */
            pickupInstructions: string | null;
            /** Pickuplat */
            pickupLat: number | null;
            /** Pickuplng */
            pickupLng: number | null;
            /** Pricesupdatedat */
            pricesUpdatedAt: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Coverphotourl */
            coverPhotoUrl: string | null;
            /** Pickupphotourl */
            pickupPhotoUrl: string | null;
            /**
             * Isopen
             * @default false
             */
            isOpen: boolean;
            closedReason: components["schemas"]["ClosedReason"] | null;
            /**
             * Nextchangeat
             * @description When `isOpen` next changes.
             */
            nextChangeAt: string | null;
            /** Staffcount */
            staffCount: number;
            /** Hasitems */
            hasItems: boolean;
            /** Staff */
            staff: components["schemas"]["StaffMemberResponse"][];
            /** Invitations */
            invitations: components["schemas"]["InvitationResponse"][];
        };
        /** PartnerListResponse */
        PartnerListResponse: {
            /** Items */
            items: components["schemas"]["PartnerResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Activecount
             * @description Of all the shops that match `query`.
             */
            activeCount: number;
            /**
             * Suspendedcount
             * @description Of all the shops that match `query`.
             */
            suspendedCount: number;
        };
        /**
         * PartnerResponse
         * @description A shop, with what the operator needs to see whether it is ready to sell.
         */
        PartnerResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Category */
            category: string;
            /** Address */
            address: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Phone */
            phone: string | null;
            /** Timezone */
            timeZone: string;
            status: components["schemas"]["ShopStatus"];
            /** Suspensionreason */
            suspensionReason: string | null;
            /** Hours */
            hours: components["schemas"]["OpeningInterval"][];
            /** Closures */
            closures: components["schemas"]["Closure"][];
            /** Acceptingorders */
            acceptingOrders: boolean;
            /** Pauseduntil */
            pausedUntil: string | null;
            pauseReason: components["schemas"]["PauseReason"] | null;
            /** Preparationminutes */
            preparationMinutes: number;
            /** Maxopenorders */
            maxOpenOrders: number | null;
            /** Pickupinstructions */
            pickupInstructions: string | null;
            /** Pickuplat */
            pickupLat: number | null;
            /** Pickuplng */
            pickupLng: number | null;
            /** Pricesupdatedat */
            pricesUpdatedAt: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Coverphotourl */
            coverPhotoUrl: string | null;
            /** Pickupphotourl */
            pickupPhotoUrl: string | null;
            /**
             * Isopen
             * @default false
             */
            isOpen: boolean;
            closedReason: components["schemas"]["ClosedReason"] | null;
            /**
             * Nextchangeat
             * @description When `isOpen` next changes.
             */
            nextChangeAt: string | null;
            /** Staffcount */
            staffCount: number;
            /** Hasitems */
            hasItems: boolean;
        };
        /**
         * PauseReason
         * @enum {string}
         */
        PauseReason: "manual" | "expired_orders";
        /**
         * PaymentDeclinedDetails
         * @description The `details` of `payment_declined` and `capture_declined`.
         */
        PaymentDeclinedDetails: {
            reason: components["schemas"]["DeclineReason"];
        };
        /**
         * PaymentMethod
         * @enum {string}
         */
        PaymentMethod: "card_in_app" | "pay_at_car";
        /**
         * PaymentStatus
         * @enum {string}
         */
        PaymentStatus: "none" | "authorised" | "captured" | "released" | "collected_at_car";
        /** PlaceOrderRequest */
        PlaceOrderRequest: {
            /**
             * Shopid
             * Format: uuid
             */
            shopId: string;
            /** Lines */
            lines: components["schemas"]["OrderLineRequest"][];
            /** Expectedtotalcents */
            expectedTotalCents: number;
            paymentMethod: components["schemas"]["PaymentMethod"];
            /**
             * Paymenttoken
             * @description Required with `card_in_app`.
             */
            paymentToken?: string | null;
            /** @description Only with `pay_at_car`. */
            carPaymentMethod?: components["schemas"]["CarPaymentMethod"] | null;
            /**
             * Tenderedcents
             * @description The cash that the customer hands over; at least the total.
             */
            tenderedCents?: number | null;
            vehicle?: components["schemas"]["VehicleRequest"] | null;
            /**
             * Allowmissingitems
             * @description Lets staff accept lower quantities.
             */
            allowMissingItems?: boolean | null;
            /**
             * Pickupat
             * @description Later today, within the hours. Null is as soon as possible.
             */
            pickupAt?: string | null;
        };
        /** PushTokenRequest */
        PushTokenRequest: {
            /** Token */
            token: string;
            /** Platform */
            platform?: ("ios" | "android") | null;
        };
        /**
         * QuantityUnit
         * @enum {string}
         */
        QuantityUnit: "g" | "kg" | "ml" | "cl" | "l";
        /** RefuseOrderRequest */
        RefuseOrderRequest: {
            /** Reason */
            reason: string;
        };
        /** RejectedRow */
        RejectedRow: {
            /** Rownumber */
            rowNumber: number;
            /** Name */
            name: string;
            cause: components["schemas"]["RejectionCause"];
            field: components["schemas"]["ImportField"] | null;
            /**
             * Value
             * @default
             */
            value: string;
            /**
             * Duplicaterownumber
             * @description The row that is kept.
             */
            duplicateRowNumber: number | null;
        };
        /**
         * RejectionCause
         * @enum {string}
         */
        RejectionCause: "missing_value" | "invalid_value" | "too_long" | "ambiguous_price" | "price_out_of_range" | "extra_cells" | "total_row" | "duplicate";
        /** ResetPasswordRequest */
        ResetPasswordRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
            /** Password */
            password: string;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "customer" | "merchant" | "operator";
        /**
         * SalesPeriod
         * @enum {string}
         */
        SalesPeriod: "day" | "week" | "month";
        /**
         * SalesResponse
         * @description Paid orders, dated by their placement in the shop's time zone.
         */
        SalesResponse: {
            /** Totalcents */
            totalCents: number;
            /** Ordercount */
            orderCount: number;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             * @description Inclusive.
             */
            endDate: string;
            cardInApp: components["schemas"]["SalesTotal"];
            payAtCar: components["schemas"]["SalesTotal"];
            /**
             * Medianwaitseconds
             * @description From the arrival to the handover.
             */
            medianWaitSeconds: number | null;
            /**
             * Days
             * @description For `period=day`, the 7 days that end on it.
             */
            days: components["schemas"]["DailySales"][];
            /**
             * Bestsellers
             * @description Highest quantity first.
             */
            bestSellers: components["schemas"]["BestSeller"][];
        };
        /** SalesTotal */
        SalesTotal: {
            /** Totalcents */
            totalCents: number;
            /** Ordercount */
            orderCount: number;
        };
        /**
         * ShopClosedDetails
         * @description The `details` of `shop_closed`.
         */
        ShopClosedDetails: {
            closedReason: components["schemas"]["ClosedReason"];
            /** Nextchangeat */
            nextChangeAt: string | null;
        };
        /** ShopListResponse */
        ShopListResponse: {
            /** Items */
            items: components["schemas"]["ShopResponse"][];
        };
        /** ShopOverviewResponse */
        ShopOverviewResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Category */
            category: string;
            /** Address */
            address: string;
            /** Phone */
            phone: string | null;
            status: components["schemas"]["ShopStatus"];
            /** Ordercount */
            orderCount: number;
            /** Expiredcount */
            expiredCount: number;
            /**
             * Expiryrate
             * @description From 0 to 1. Null without orders.
             */
            expiryRate: number | null;
            /**
             * Medianwaitseconds
             * @description From the arrival to the handover.
             */
            medianWaitSeconds: number | null;
            /** Boardseenat */
            boardSeenAt: string | null;
            /**
             * Stuckordernumber
             * @description The oldest order left open for a day.
             */
            stuckOrderNumber: string | null;
            /**
             * Attentionreasons
             * @description Most urgent first.
             */
            attentionReasons: components["schemas"]["AttentionReason"][];
        };
        /**
         * ShopPhotoKind
         * @enum {string}
         */
        ShopPhotoKind: "cover" | "pickup";
        /** ShopResponse */
        ShopResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Category */
            category: string;
            /** Address */
            address: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Phone */
            phone: string | null;
            /** Timezone */
            timeZone: string;
            status: components["schemas"]["ShopStatus"];
            /** Suspensionreason */
            suspensionReason: string | null;
            /** Hours */
            hours: components["schemas"]["OpeningInterval"][];
            /** Closures */
            closures: components["schemas"]["Closure"][];
            /** Acceptingorders */
            acceptingOrders: boolean;
            /** Pauseduntil */
            pausedUntil: string | null;
            pauseReason: components["schemas"]["PauseReason"] | null;
            /** Preparationminutes */
            preparationMinutes: number;
            /** Maxopenorders */
            maxOpenOrders: number | null;
            /** Pickupinstructions */
            pickupInstructions: string | null;
            /** Pickuplat */
            pickupLat: number | null;
            /** Pickuplng */
            pickupLng: number | null;
            /** Pricesupdatedat */
            pricesUpdatedAt: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Coverphotourl */
            coverPhotoUrl: string | null;
            /** Pickupphotourl */
            pickupPhotoUrl: string | null;
            /**
             * Isopen
             * @default false
             */
            isOpen: boolean;
            closedReason: components["schemas"]["ClosedReason"] | null;
            /**
             * Nextchangeat
             * @description When `isOpen` next changes.
             */
            nextChangeAt: string | null;
        };
        /**
         * ShopStatus
         * @enum {string}
         */
        ShopStatus: "active" | "suspended";
        /** SignInRequest */
        SignInRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
            /** @description Becomes the language of the account's notifications and emails. */
            language?: components["schemas"]["Language"] | null;
        };
        /** SignUpRequest */
        SignUpRequest: {
            /** Lastname */
            lastName: string;
            /** Firstname */
            firstName: string;
            /** Phone */
            phone: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /** StaffMemberResponse */
        StaffMemberResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            /** Email */
            email: string;
            /** Phone */
            phone: string | null;
        };
        /** SuspendShopRequest */
        SuspendShopRequest: {
            /**
             * Reason
             * @description Shown to the staff.
             */
            reason?: string | null;
        };
        /** TerminateOrderRequest */
        TerminateOrderRequest: {
            reason: components["schemas"]["TerminationReason"];
            /**
             * Refund
             * @description Refunds a card order's `no_show`.
             */
            refund?: boolean | null;
            /**
             * Paymentcollected
             * @description True for `collected_inside` with `pay_at_car`.
             */
            paymentCollected?: boolean | null;
        };
        /**
         * TerminationReason
         * @enum {string}
         */
        TerminationReason: "cannot_fulfil" | "no_show" | "collected_inside";
        /** UpdateCategoryRequest */
        UpdateCategoryRequest: {
            /** Name */
            name?: string;
            /** Sort */
            sort?: number;
        };
        /**
         * UpdateItemRequest
         * @description An absent field keeps its value; null clears it.
         */
        UpdateItemRequest: {
            /**
             * Categoryid
             * Format: uuid
             */
            categoryId?: string;
            /** Name */
            name?: string;
            /** Pricecents */
            priceCents?: number;
            /** Description */
            description?: string;
            /** Available */
            available?: boolean;
            /** Reference */
            reference?: string | null;
            /** Barcode */
            barcode?: string | null;
            /** Netquantity */
            netQuantity?: number | null;
            netQuantityUnit?: components["schemas"]["QuantityUnit"] | null;
            /** Allergens */
            allergens?: components["schemas"]["Allergen"][] | null;
            /** Agerestricted */
            ageRestricted?: boolean;
        };
        /**
         * UpdateProfileRequest
         * @description A field that is absent or null keeps its value.
         */
        UpdateProfileRequest: {
            /** Lastname */
            lastName?: string | null;
            /** Firstname */
            firstName?: string | null;
            /** Phone */
            phone?: string | null;
            language?: components["schemas"]["Language"] | null;
        };
        /**
         * UpdateShopRequest
         * @description An omitted field keeps its value. Null clears an optional setting and keeps any other.
         */
        UpdateShopRequest: {
            /** Name */
            name?: string | null;
            /** Category */
            category?: string | null;
            /**
             * Address
             * @description Geocoded when it changes, unless `lat` and `lng` are given.
             */
            address?: string | null;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /** Phone */
            phone?: string | null;
            /** Hours */
            hours?: components["schemas"]["OpeningInterval"][] | null;
            /** Closures */
            closures?: components["schemas"]["Closure"][] | null;
            /**
             * Acceptingorders
             * @description Also ends a pause.
             */
            acceptingOrders?: boolean | null;
            /**
             * Pauseminutes
             * @description Pauses orders from now. Null ends the pause.
             */
            pauseMinutes?: (15 | 30 | 60) | null;
            /** Preparationminutes */
            preparationMinutes?: number | null;
            /** Maxopenorders */
            maxOpenOrders?: number | null;
            /** Pickupinstructions */
            pickupInstructions?: string | null;
            /** Pickuplat */
            pickupLat?: number | null;
            /** Pickuplng */
            pickupLng?: number | null;
        };
        /** UserResponse */
        UserResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            /** Lastname */
            lastName: string;
            /** Firstname */
            firstName: string;
            /** Phone */
            phone: string | null;
            /** Email */
            email: string;
            language: components["schemas"]["Language"];
            /** Shopid */
            shopId: string | null;
            lastPaymentMethod: components["schemas"]["PaymentMethod"] | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** @description The last vehicle used. */
            vehicle: components["schemas"]["VehicleResponse"] | null;
            /**
             * Vehicles
             * @description Last used first.
             * @default []
             */
            vehicles: components["schemas"]["VehicleResponse"][];
        };
        /** VehicleRequest */
        VehicleRequest: {
            /** Plate */
            plate: string;
            /** Colour */
            colour: string;
            /** Model */
            model?: string | null;
        };
        /** VehicleResponse */
        VehicleResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Plate */
            plate: string;
            /** Colour */
            colour: string;
            /** Model */
            model: string | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_order: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_orders: {
        parameters: {
            query?: {
                /** @description False lists past orders. */
                active?: boolean | null;
                /** @description The previous page's `nextCursor`. */
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderListResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    place_order: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlaceOrderRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The card payment failed. */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_board: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BoardResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    accept_order: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["AcceptOrderRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The card payment failed. */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_order_ready: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    announce_arrival: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ArriveRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    hand_over_order: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["HandoverRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refuse_order: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefuseOrderRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_order: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    terminate_order: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TerminateOrderRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    share_eta: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EtaRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    respond_to_arrival: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ArrivalResponseRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    correct_parking_note: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ParkingNoteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_line_packed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                lineId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PackLineRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderResponse"];
                };
            };
            /** @description The current state does not allow it. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_shops: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopListResponse"];
                };
            };
            /** @description The body matches the If-None-Match header. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_shop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_shop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateShopRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_favourite_shops: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FavouriteShopsResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_favourite_shop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_favourite_shop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    read_import_columns: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_read_import_columns"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportColumnsResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_catalogue: {
        parameters: {
            query?: {
                dryRun?: boolean;
                /** @description Replaces the suggested mapping. JSON, such as {"name": 0, "price": 3}. */
                mapping?: string | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_import_catalogue"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportReport"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_catalogue: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogueResponse"];
                };
            };
            /** @description The body matches the If-None-Match header. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_catalogue: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_category: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateCategoryRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CategorySummaryResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reorder_categories: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CategoryOrderRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_category: {
        parameters: {
            query?: {
                moveItemsTo?: string | null;
                deleteItems?: boolean;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_category: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateCategoryRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CategorySummaryResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reorder_items: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItemOrderRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateItemRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateItemRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_item_sold_out_today: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_item_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_set_item_photo"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_item_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_sales: {
        parameters: {
            query?: {
                /** @description A week starts on Monday. */
                period?: components["schemas"]["SalesPeriod"];
                /** @description 0 is the current period. */
                periodsAgo?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SalesResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_order_history: {
        parameters: {
            query?: {
                /** @description False lists past orders. */
                active?: boolean | null;
                /** @description The previous page's `nextCursor`. */
                cursor?: string | null;
                limit?: number;
                /** @description Part of an order number, a customer's first name or a plate. */
                query?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderListResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_sales: {
        parameters: {
            query?: {
                /** @description A week starts on Monday. */
                period?: components["schemas"]["SalesPeriod"];
                /** @description 0 is the current period. */
                periodsAgo?: number;
            };
            header?: {
                "accept-language"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_up: {
        parameters: {
            query?: never;
            header?: {
                "accept-language"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description The credentials are incorrect. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_password_reset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ForgotPasswordRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reset_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetPasswordRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_me: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeleteAccountRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateProfileRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_user_data: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DataExportResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePasswordRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_last_used_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VehicleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VehicleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VehicleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_shop_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                kind: components["schemas"]["ShopPhotoKind"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_upload_shop_photo"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_shop_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                kind: components["schemas"]["ShopPhotoKind"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_partners: {
        parameters: {
            query?: {
                query?: string;
                status?: components["schemas"]["ShopStatus"] | null;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerListResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_shop: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateShopRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_partner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PartnerDetailResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    suspend_shop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SuspendShopRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reactivate_shop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_staff_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateInvitationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resend_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    accept_invitation: {
        parameters: {
            query?: never;
            header?: {
                "accept-language"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AcceptInvitationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_addresses: {
        parameters: {
            query: {
                query: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AddressListResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_overview: {
        parameters: {
            query?: {
                /** @description The period, which ends now. */
                days?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OverviewResponse"];
                };
            };
            /** @description The body matches the If-None-Match header. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    look_up_order: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                number: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderLookupResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_notifications: {
        parameters: {
            query?: {
                /** @description Only recent, unacknowledged and still current ones. */
                pending?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationListResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acknowledge_notification: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register_push_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_push_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    stream_events: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Each message's data is one LiveEvent. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": components["schemas"]["LiveEvent"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_image: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/webp": string;
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_config: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConfigResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_liveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description The request is refused. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The server failed. */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
