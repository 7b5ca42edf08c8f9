// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the signed-in user. */
        get: operations["get_account"];
        put?: never;
        post?: never;
        /**
         * Deletes the account with its records, photos, sessions and membership.
         * @description The photos become unreachable at once, and a job removes them from the media store. A retry
         *     after a success answers 401.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /**
         * Changes the given fields and keeps the others.
         * @description Safe to retry.
         */
        patch: operations["update_account"];
        trace?: never;
    };
    "/auth/authorize": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Shows the sign-in page, which redirects to `redirect_uri` with `code` and `state`. */
        get: operations["show_sign_in_page"];
        put?: never;
        /**
         * Creates an authorization code for the caller's session: single use, valid for 60 seconds.
         * @description Safe to retry.
         */
        post: operations["create_authorization_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Returns a token for the same session that lasts another 90 days.
         * @description Safe to retry: earlier tokens stay valid until they expire.
         */
        post: operations["refresh_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Emails a sign-in code.
         * @description New and known addresses get the same response. A retry sends a new code, which replaces the
         *     previous one.
         */
        post: operations["request_login_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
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
         * Revokes the session, with all of its tokens and WebSockets.
         * @description A retry after a success answers 401.
         */
        delete: operations["revoke_session"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchanges an authorization code for a token of the session that created it.
         * @description Any attempt consumes the code, so a retry fails.
         */
        post: operations["exchange_authorization_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchanges a sign-in code for a session, creating the account on its first sign-in.
         * @description A code is single use, so a retry after a success fails.
         */
        post: operations["verify_login_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/entitlement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the account's membership status. */
        get: operations["get_entitlement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the plans, with the trial that this account can still start. */
        get: operations["list_products"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Starts the trial on the account's first purchase of the yearly plan.
         * @description Any other purchase, including a retry after a success, answers 402 and changes nothing.
         */
        post: operations["purchase_product"];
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
        /** Reports whether PostgreSQL answers. */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Stores the photo of a pushed stamp and sets the stamp's `photoRemoteKey`.
         * @description The stamp takes a new revision and keeps its `updatedAt`. Safe to retry: each upload gets a new
         *     key and replaces the previous photo.
         */
        post: operations["upload_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the photo as it was uploaded. */
        get: operations["download_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{key}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the photo scaled down to at most 400 pixels a side. */
        get: operations["download_thumbnail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Opens a WebSocket that reports changes to the account.
         * @description The client's first message is `{"token": "..."}`. The server answers `{"type":"ready"}` and then
         *     sends `{"type":"changed"}` whenever the client should pull. It closes with code 4401 when the
         *     token is refused or its session is revoked.
         */
        get: operations["stream_events"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/records": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Returns the records that changed after the cursor, oldest change first.
         * @description Safe to retry.
         */
        get: operations["pull_records"];
        /**
         * Stores each record that is newer than the server's copy.
         * @description Conflicts and rejected records never block the rest of the batch. Safe to retry: identical
         *     content is accepted and changes nothing.
         */
        put: operations["push_records"];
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
        AccountUpdate: {
            locationPostmark?: boolean | null;
            onboardingDone?: boolean | null;
        };
        AuthorizationRequest: {
            codeChallenge: string;
            redirectUri: string;
        };
        AuthorizationResponse: {
            authorizationCode: string;
        };
        /** @enum {string} */
        BillingPeriod: "year" | "week";
        /** @description Fractions of the upright source photo. */
        CropRect: {
            /** Format: double */
            h: number;
            /** Format: double */
            w: number;
            /** Format: double */
            x: number;
            /** Format: double */
            y: number;
        };
        Entitlement: {
            checkedAt: components["schemas"]["Timestamp"];
            expiresAt: components["schemas"]["Timestamp"] | null;
            productId: components["schemas"]["ProductId"] | null;
            status: components["schemas"]["EntitlementStatus"];
        };
        /** @enum {string} */
        EntitlementStatus: "none" | "trial" | "active" | "expired";
        /**
         * @description The machine-readable cause of a failed request or a rejected record.
         * @enum {string}
         */
        ErrorCode: "invalid_request" | "invalid_email" | "invalid_code" | "invalid_record" | "unauthorized" | "payment_required" | "quota_exceeded" | "not_found" | "request_timeout" | "cursor_expired" | "payload_too_large" | "unsupported_media_type" | "image_too_large" | "rate_limited" | "internal_error" | "email_unavailable" | "service_unavailable";
        ErrorDetail: {
            code: components["schemas"]["ErrorCode"];
            message: string;
        };
        ErrorResponse: {
            error: components["schemas"]["ErrorDetail"];
        };
        LoginCodeRequest: {
            email: string;
        };
        NamedData: {
            createdAt: components["schemas"]["Timestamp"];
            /** @description 1 to 40 graphemes. */
            name: string;
        };
        PageData: {
            /** Format: int32 */
            order: number;
            /** Format: uuid */
            scrapbookId: string;
        };
        PageElementData: {
            kind: components["schemas"]["PageElementKind"];
            /** Format: uuid */
            pageId: string;
            /**
             * Format: double
             * @description -180 to 180.
             */
            rotationDeg: number;
            /**
             * Format: double
             * @description 0.3 to 3.
             */
            scale: number;
            /**
             * Format: uuid
             * @description Required when `kind` is `stamp`.
             */
            stampId?: string | null;
            /** @description 1 to 200 graphemes. Required when `kind` is `text`. */
            text?: string | null;
            /**
             * Format: double
             * @description 0 to 1.
             */
            x: number;
            /**
             * Format: double
             * @description 0 to 1.
             */
            y: number;
            /** Format: int32 */
            z: number;
        };
        /** @enum {string} */
        PageElementKind: "stamp" | "text" | "signature";
        Product: {
            currency: string;
            id: components["schemas"]["ProductId"];
            period: components["schemas"]["BillingPeriod"];
            /** Format: int32 */
            priceCents: number;
            /**
             * Format: int64
             * @description 0 for a product without a trial, and after the account has used its trial.
             */
            trialDays: number;
        };
        /** @enum {string} */
        ProductId: "yearly" | "weekly";
        ProductList: {
            products: components["schemas"]["Product"][];
        };
        PullResponse: {
            cursor: string;
            hasMore: boolean;
            records: components["schemas"]["SyncRecord"][];
        };
        PurchaseRequest: {
            productId: components["schemas"]["ProductId"];
        };
        PushRequest: {
            records: components["schemas"]["SyncRecord"][];
        };
        PushResponse: {
            accepted: components["schemas"]["RecordKey"][];
            /** @description The server's copy of each record that lost. */
            conflicts: components["schemas"]["SyncRecord"][];
            rejected: components["schemas"]["RejectedRecord"][];
        };
        /** @description The shape follows the record's `type`. Albums and walls share `NamedData`. */
        RecordData: components["schemas"]["StampData"] | components["schemas"]["NamedData"] | components["schemas"]["WallItemData"] | components["schemas"]["ScrapbookData"] | components["schemas"]["PageData"] | components["schemas"]["PageElementData"] | components["schemas"]["SignatureData"];
        /** @description Identifies a record within one account. */
        RecordKey: {
            /** Format: uuid */
            id: string;
            type: components["schemas"]["RecordType"];
        };
        /** @description The `type` and `id` as pushed. Both are null if either is not a string. */
        RecordLabel: {
            id: string | null;
            type: string | null;
        };
        /** @enum {string} */
        RecordType: "stamp" | "album" | "wall" | "wallItem" | "scrapbook" | "page" | "pageElement" | "signature";
        RefreshResponse: {
            token: string;
        };
        RejectedRecord: components["schemas"]["RecordLabel"] & {
            /** @description `invalid_record` or `quota_exceeded`. */
            code: components["schemas"]["ErrorCode"];
            message: string;
        };
        ScrapbookData: {
            createdAt: components["schemas"]["Timestamp"];
            /** @description 1 to 60 graphemes. */
            title: string;
        };
        SignatureData: {
            /** @description At least one stroke, no empty stroke, and at most 10,000 points in all. */
            strokes: components["schemas"]["StrokePoint"][][];
        };
        StampData: {
            /** Format: uuid */
            albumId?: string | null;
            /** @description 0 to 80 graphemes. */
            caption: string;
            capturedAt: components["schemas"]["Timestamp"];
            cropRect: components["schemas"]["CropRect"];
            /**
             * Format: date
             * @description In the years 1900 to 9999.
             */
            dayDate: string;
            /** @description Set by `POST /media`. A pushed value is ignored. */
            photoRemoteKey?: string | null;
            /** @description 1 to 100 graphemes. */
            postmarkCity?: string | null;
        };
        /** @description Each coordinate is between 0 and 1. */
        StrokePoint: {
            /** Format: double */
            t: number;
            /** Format: double */
            x: number;
            /** Format: double */
            y: number;
        };
        /** @description A record as requests and responses carry it. */
        SyncRecord: {
            data: components["schemas"]["RecordData"] | null;
            deletedAt: components["schemas"]["Timestamp"] | null;
            /**
             * Format: uuid
             * @description For a signature, the user's id.
             */
            id: string;
            type: components["schemas"]["RecordType"];
            updatedAt: components["schemas"]["Timestamp"];
        };
        /**
         * Format: date-time
         * @description An RFC 3339 instant in the years 1 to 9999. Responses use UTC and exactly three decimals, so
         *     that text order equals time order.
         */
        Timestamp: string;
        /** @description An error in the form of RFC 6749, section 5.2. */
        TokenErrorResponse: {
            error: string;
            error_description: string;
        };
        TokenRequest: {
            client_id: string;
            code: string;
            code_verifier: string;
            grant_type: string;
            redirect_uri: string;
        };
        TokenResponse: {
            access_token: string;
            token_type: string;
            user: components["schemas"]["User"];
        };
        UploadForm: {
            /**
             * Format: binary
             * @description A JPEG of at most 8 MiB and 1600 pixels a side.
             */
            file: string;
            /** Format: uuid */
            stampId: string;
        };
        UploadResponse: {
            photoRemoteKey: string;
        };
        User: {
            /** @description The trimmed, lowercased email address. */
            authSubject: string;
            createdAt: components["schemas"]["Timestamp"];
            /** Format: uuid */
            id: string;
            locationPostmark: boolean;
            onboardingDone: boolean;
            /**
             * Format: uuid
             * @description Changes when the server is restored from a backup, which can revert the settings.
             */
            syncEpoch: string;
        };
        VerificationRequest: {
            /** @description Six digits. Spaces and hyphens are ignored. */
            code: string;
            email: string;
        };
        VerificationResponse: {
            token: string;
            user: components["schemas"]["User"];
        };
        WallItemData: {
            /**
             * Format: double
             * @description -45 to 45.
             */
            rotationDeg: number;
            /** Format: uuid */
            stampId: string;
            /** Format: uuid */
            wallId: string;
            /**
             * Format: double
             * @description 0 to 1.
             */
            x: number;
            /**
             * Format: double
             * @description 0 to 1.
             */
            y: number;
            /** Format: int32 */
            z: number;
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
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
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
        requestBody?: never;
        responses: {
            /** @description The account is deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountUpdate"];
            };
        };
        responses: {
            /** @description The updated user */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description `invalid_request` */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    show_sign_in_page: {
        parameters: {
            query: {
                /** @description Must be `code`. */
                response_type: string;
                /** @description Must be `stamplet`. */
                client_id: string;
                /** @description Must equal an entry of `AUTH_REDIRECT_URIS`. */
                redirect_uri: string;
                code_challenge: string;
                /** @description Must be `S256`. */
                code_challenge_method: string;
                /** @description Returned unchanged in the redirect. */
                state?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The sign-in page */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": unknown;
                };
            };
            /** @description A page that names the invalid parameter */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": unknown;
                };
            };
        };
    };
    create_authorization_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AuthorizationRequest"];
            };
        };
        responses: {
            /** @description The code to redirect with */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthorizationResponse"];
                };
            };
            /** @description `invalid_request` */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The new token */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RefreshResponse"];
                };
            };
        };
    };
    request_login_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginCodeRequest"];
            };
        };
        responses: {
            /** @description The SMTP server accepted the email */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `invalid_email` */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `rate_limited`, with `Retry-After` */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `email_unavailable` */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session is revoked */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    exchange_authorization_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": components["schemas"]["TokenRequest"];
            };
        };
        responses: {
            /** @description The token and its user */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenResponse"];
                };
            };
            /** @description The grant is refused */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenErrorResponse"];
                };
            };
        };
    };
    verify_login_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerificationRequest"];
            };
        };
        responses: {
            /** @description The new session */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VerificationResponse"];
                };
            };
            /** @description `invalid_code` or `invalid_email` */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `rate_limited`, with `Retry-After` */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_entitlement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The entitlement */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
        };
    };
    list_products: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The yearly and weekly plans */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductList"];
                };
            };
        };
    };
    purchase_product: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PurchaseRequest"];
            };
        };
        responses: {
            /** @description The trial has started */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description `invalid_request` */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `payment_required` */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description PostgreSQL answers */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description PostgreSQL is unreachable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["UploadForm"];
            };
        };
        responses: {
            /** @description The photo is stored durably */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadResponse"];
                };
            };
            /** @description `invalid_request` */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `quota_exceeded` */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `not_found`: the stamp is missing or purged */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `payload_too_large` */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `unsupported_media_type` */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `image_too_large` */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The photo */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                };
            };
            /** @description `not_found`, also for another account's key */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_thumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The thumbnail */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                };
            };
            /** @description `not_found`, also for another account's key */
            404: {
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
            /** @description The WebSocket is open */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `invalid_request`: not a WebSocket handshake */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pull_records: {
        parameters: {
            query?: {
                /** @description The cursor of the previous pull. Omit it to pull from the start. */
                since?: string | null;
                limit?: number | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of changes */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description `invalid_request` */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `cursor_expired`: pull again without `since` */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    push_records: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description No conflicts */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description `invalid_request` */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Some conflicts; `accepted` is still committed */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description `payload_too_large` */
            413: {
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
