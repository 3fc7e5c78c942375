openapi: 3.0.3
info:
  title: Hullkeep API
  version: 1.0.0
  description: Signs users in, and stores their files and a copy of their records.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether PostgreSQL answers.
      security: []
      responses:
        '200': {description: The server is healthy.}
        default: {$ref: '#/components/responses/Error'}
  /auth/request:
    post:
      operationId: requestLoginCode
      summary: Mail a six-digit login code. Known and unknown addresses get the same response.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginCodeRequest'}
      responses:
        '202': {description: The message is queued.}
        default: {$ref: '#/components/responses/Error'}
  /auth/verify:
    post:
      operationId: verifyLoginCode
      summary: Exchange a login code for a token, creating the user on first sign-in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginCodeVerification'}
      responses:
        '200': {$ref: '#/components/responses/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/refresh:
    post:
      operationId: refreshToken
      summary: Extend the session. The previous token stays valid, so a lost response signs nobody out.
      responses:
        '200': {$ref: '#/components/responses/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: revokeToken
      summary: Revoke every token of this session.
      responses:
        '204': {description: The session is revoked.}
        default: {$ref: '#/components/responses/Error'}
  /account:
    get:
      operationId: getAccount
      summary: Read the user and their settings.
      responses:
        '200': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateAccount
      summary: Change the given settings and keep the others.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountUpdate'}
      responses:
        '200': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteAccount
      summary: Remove the user with all records and files.
      responses:
        '204': {description: The account is deleted.}
        default: {$ref: '#/components/responses/Error'}
  /files:
    post:
      operationId: uploadFile
      summary: Store the file of a photo or attachment. Idempotent by `id`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/FileUpload'}
      responses:
        '201':
          description: The file is stored.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StoredFile'}
        default: {$ref: '#/components/responses/Error'}
  /files/{key}:
    parameters:
      - {name: key, in: path, required: true, schema: {type: string}}
    get:
      operationId: downloadFile
      summary: Stream a stored file to its owner.
      responses:
        '200':
          description: The file content.
          content:
            '*/*':
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteFile
      summary: Remove a stored file.
      responses:
        '204': {description: The file is deleted.}
        default: {$ref: '#/components/responses/Error'}
  /records:
    get:
      operationId: pullRecords
      summary: List records and tombstones above a revision, in revision order.
      parameters:
        - name: sinceRevision
          in: query
          schema: {$ref: '#/components/schemas/Revision'}
        - name: limit
          in: query
          schema: {type: integer, minimum: 1, maximum: 1000}
      responses:
        '200':
          description: One page of records.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RecordPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: pushRecords
      summary: Apply up to 500 changes in one transaction.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PushRequest'}
      responses:
        '200':
          description: One result for each change, in request order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PushResponse'}
        default: {$ref: '#/components/responses/Error'}
  /events:
    get:
      operationId: streamEvents
      summary: Open a WebSocket that carries one `ServerEvent` in each text message.
      responses:
        '101':
          description: The connection is upgraded.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ServerEvent'}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Session:
      description: A token and its user.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Session'}
    User:
      description: The user and their settings.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/User'}
  schemas:
    Error:
      type: object
      required: [errorCode, message]
      properties:
        errorCode: {$ref: '#/components/schemas/ErrorCode'}
        message: {type: string}
    ErrorCode:
      type: string
      enum:
        - invalid_request # 400, or another 4xx from the HTTP layer
        - invalid_login_code # 400
        - too_many_changes # 400
        - unauthorized # 401
        - account_deleted # 401
        - not_found # 404
        - stale_sync_epoch # 409
        - record_deleted # 410
        - request_too_large # 413
        - file_too_large # 413
        - quota_exceeded # 413
        - unsupported_media_type # 415
        - rate_limited # 429
        - internal_error # 500
        - unavailable # 503

    # Values
    Id: {type: string, format: uuid}
    IsoDate: {type: string, format: date}
    IsoDateTime: {type: string, format: date-time}
    Title: {type: string, minLength: 1, maxLength: 80}
    OptionalText: {type: string, maxLength: 80, nullable: true}
    Notes: {type: string, maxLength: 4000, nullable: true}
    Currency: {type: string, pattern: '^[A-Z]{3}$', description: ISO 4217 code.}
    Hours:
      {
        type: number,
        format: double,
        minimum: 0,
        maximum: 9999999,
        description: Lifetime engine hours.,
      }
    OptionalHours:
      {
        type: number,
        format: double,
        minimum: 0,
        maximum: 9999999,
        nullable: true,
      }
    OptionalCents:
      {
        type: integer,
        format: int64,
        minimum: 0,
        maximum: 99999999999999,
        nullable: true,
      }
    Latitude:
      {type: number, format: double, minimum: -90, maximum: 90, nullable: true}
    Longitude:
      {
        type: number,
        format: double,
        minimum: -180,
        maximum: 180,
        nullable: true,
      }
    FuelUnit: {type: string, enum: [L, gal]}
    LengthUnit: {type: string, enum: [m, ft]}
    Language: {type: string, enum: [en, de, es, fr, it, nl]}
    MimeType:
      {type: string, enum: [application/pdf, image/jpeg, image/png, image/heic]}
    FileSize:
      {
        type: integer,
        minimum: 1,
        maximum: 20971520,
        description: Size in bytes.,
      }
    StorageKey:
      {
        type: string,
        maxLength: 200,
        nullable: true,
        description: Null until the upload ends.,
      }

    # Sign-in and account
    LoginCodeRequest:
      type: object
      required: [email]
      properties:
        email: {type: string, maxLength: 320}
        language: {$ref: '#/components/schemas/Language'}
    LoginCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: {type: string, maxLength: 320}
        code: {type: string, pattern: '^[0-9]{6}$'}
        defaultSettings: {$ref: '#/components/schemas/AccountSettings'}
    Session:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    AccountSettings:
      type: object
      required: [fuelUnit, lengthUnit, currency]
      properties:
        fuelUnit: {$ref: '#/components/schemas/FuelUnit'}
        lengthUnit: {$ref: '#/components/schemas/LengthUnit'}
        currency: {$ref: '#/components/schemas/Currency'}
    User:
      type: object
      required:
        [id, email, createdAt, fuelUnit, lengthUnit, currency, pushToken]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        email: {type: string}
        createdAt: {$ref: '#/components/schemas/IsoDateTime'}
        fuelUnit: {$ref: '#/components/schemas/FuelUnit'}
        lengthUnit: {$ref: '#/components/schemas/LengthUnit'}
        currency: {$ref: '#/components/schemas/Currency'}
        pushToken: {type: string, nullable: true}
    AccountUpdate:
      type: object
      properties:
        fuelUnit: {$ref: '#/components/schemas/FuelUnit'}
        lengthUnit: {$ref: '#/components/schemas/LengthUnit'}
        currency: {$ref: '#/components/schemas/Currency'}
        pushToken:
          type: string
          maxLength: 4096
          nullable: true
          description: Null removes the token.
          x-go-type: nullable.Nullable[string]
          x-go-type-skip-optional-pointer: true

    # Files
    FileOwnerType: {type: string, enum: [boat, service, expense, document]}
    FileUpload:
      type: object
      required: [id, ownerType, ownerId, mime, file]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        ownerType: {$ref: '#/components/schemas/FileOwnerType'}
        ownerId: {$ref: '#/components/schemas/Id'}
        mime:
          {
            type: string,
            description: The stored type is detected from the content.,
          }
        file: {type: string, format: binary}
    StoredFile:
      type: object
      required: [storageKey]
      properties:
        storageKey: {type: string}

    # Sync
    Revision: {type: integer, format: int64, minimum: 0}
    RecordType:
      type: string
      enum:
        [
          boat,
          engine,
          engineHoursReading,
          photo,
          reminder,
          service,
          attachment,
          document,
          trip,
          expense,
        ]
    RecordData:
      type: object
      nullable: true
      additionalProperties: true
      description: The record, valid for the schema of its type, or null for a deleted record. Unknown fields are kept, such as the `editCounts` by which the app merges edits.
      x-go-type: jsontext.Value
      x-go-type-import: {path: github.com/go-json-experiment/json/jsontext}
      x-go-type-skip-optional-pointer: true
    PulledRecord:
      type: object
      required: [type, id, boatId, revision, data]
      properties:
        type: {$ref: '#/components/schemas/RecordType'}
        id: {$ref: '#/components/schemas/Id'}
        boatId: {$ref: '#/components/schemas/Id'}
        revision: {$ref: '#/components/schemas/Revision'}
        data: {$ref: '#/components/schemas/RecordData'}
    RecordPage:
      type: object
      required: [records, cursorRevision, hasMore, syncEpoch, latestRevision]
      properties:
        records:
          type: array
          items: {$ref: '#/components/schemas/PulledRecord'}
        cursorRevision: {$ref: '#/components/schemas/Revision'}
        hasMore: {type: boolean}
        syncEpoch: {$ref: '#/components/schemas/Id'}
        latestRevision: {$ref: '#/components/schemas/Revision'}
    PushedChange:
      type: object
      description: A boat's `boatId` is its own `id`. `baseRevision` is 0 for a new record.
      required: [type, id, boatId, baseRevision, data]
      properties:
        type: {$ref: '#/components/schemas/RecordType'}
        id: {$ref: '#/components/schemas/Id'}
        boatId: {$ref: '#/components/schemas/Id'}
        baseRevision: {$ref: '#/components/schemas/Revision'}
        data: {$ref: '#/components/schemas/RecordData'}
    PushRequest:
      type: object
      required: [syncEpoch, changes]
      properties:
        syncEpoch: {$ref: '#/components/schemas/Id'}
        changes:
          type: array
          maxItems: 500
          items: {$ref: '#/components/schemas/PushedChange'}
          # Each change is decoded separately, so that a malformed one does not fail its batch.
          x-go-type: '[]jsontext.Value'
    RejectionReason:
      {
        type: string,
        enum: [invalid_record, record_too_large, record_limit_reached],
      }
    PushResult:
      type: object
      required: [id, status, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        status: {type: string, enum: [applied, conflict, rejected]}
        revision: {$ref: '#/components/schemas/Revision'}
        reason: {$ref: '#/components/schemas/RejectionReason'}
        message:
          {type: string, description: The technical cause of a rejection.}
    PushResponse:
      type: object
      required: [results]
      properties:
        results:
          type: array
          items: {$ref: '#/components/schemas/PushResult'}
    ServerEvent:
      type: object
      required: [type]
      properties:
        type:
          {
            type: string,
            enum: [records.changed, account.updated, account.deleted],
          }
        revision: {$ref: '#/components/schemas/Revision'}

    # Records
    Boat:
      type: object
      required:
        [
          id,
          name,
          make,
          model,
          year,
          hullId,
          registrationNo,
          lengthM,
          homePort,
          coverPhotoId,
          archivedAt,
          createdAt,
          updatedAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string, minLength: 1, maxLength: 60}
        make: {$ref: '#/components/schemas/OptionalText'}
        model: {$ref: '#/components/schemas/OptionalText'}
        year: {type: integer, minimum: 1000, maximum: 9999, nullable: true}
        hullId: {$ref: '#/components/schemas/OptionalText'}
        registrationNo: {$ref: '#/components/schemas/OptionalText'}
        lengthM: {type: number, format: double, minimum: 0, nullable: true}
        homePort: {$ref: '#/components/schemas/OptionalText'}
        coverPhotoId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: Null selects the first photo.,
          }
        archivedAt: {type: string, format: date-time, nullable: true}
        createdAt: {$ref: '#/components/schemas/IsoDateTime'}
        updatedAt: {$ref: '#/components/schemas/IsoDateTime'}
    MeterReplacement:
      type: object
      description: From `date` on, lifetime hours are the meter's value plus `offsetHours`.
      required: [date, offsetHours]
      properties:
        date: {$ref: '#/components/schemas/IsoDate'}
        offsetHours: {type: number, format: double}
    Engine:
      type: object
      required:
        [
          id,
          boatId,
          position,
          make,
          model,
          serialNo,
          horsepower,
          fuelType,
          hours,
          hoursDate,
          meterReplacements,
          createdAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        boatId: {$ref: '#/components/schemas/Id'}
        position: {$ref: '#/components/schemas/OptionalText'}
        make: {$ref: '#/components/schemas/OptionalText'}
        model: {$ref: '#/components/schemas/OptionalText'}
        serialNo: {$ref: '#/components/schemas/OptionalText'}
        horsepower: {type: number, format: double, minimum: 0, nullable: true}
        fuelType: {type: string, enum: [petrol, diesel, electric, other]}
        hours: {$ref: '#/components/schemas/Hours'}
        hoursDate:
          {
            type: string,
            format: date,
            description: The date on which `hours` was entered.,
          }
        meterReplacements:
          type: array
          items: {$ref: '#/components/schemas/MeterReplacement'}
        createdAt: {$ref: '#/components/schemas/IsoDateTime'}
    EngineHoursReading:
      type: object
      required: [id, boatId, engineId, date, hours]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        boatId: {$ref: '#/components/schemas/Id'}
        engineId: {$ref: '#/components/schemas/Id'}
        date: {$ref: '#/components/schemas/IsoDate'}
        hours: {$ref: '#/components/schemas/Hours'}
    Photo:
      type: object
      required: [id, boatId, storageKey, mime, sizeBytes, takenAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        boatId: {$ref: '#/components/schemas/Id'}
        storageKey: {$ref: '#/components/schemas/StorageKey'}
        mime: {$ref: '#/components/schemas/MimeType'}
        sizeBytes: {$ref: '#/components/schemas/FileSize'}
        takenAt: {$ref: '#/components/schemas/IsoDateTime'}
    Reminder:
      type: object
      required:
        [
          id,
          boatId,
          engineId,
          title,
          dueDate,
          dueHours,
          repeatMonths,
          repeatHours,
          leadDays,
          completedDate,
          completedByServiceId,
          reopenCount,
          templateTaskId,
          createdAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        boatId: {$ref: '#/components/schemas/Id'}
        engineId: {type: string, format: uuid, nullable: true}
        title: {$ref: '#/components/schemas/Title'}
        dueDate: {type: string, format: date, nullable: true}
        dueHours: {$ref: '#/components/schemas/OptionalHours'}
        repeatMonths: {type: integer, minimum: 1, maximum: 600, nullable: true}
        repeatHours: {$ref: '#/components/schemas/OptionalHours'}
        leadDays: {type: integer, minimum: 0, maximum: 60}
        completedDate:
          {
            type: string,
            format: date,
            nullable: true,
            description: Null while the reminder is open.,
          }
        completedByServiceId: {type: string, format: uuid, nullable: true}
        reopenCount:
          {
            type: integer,
            minimum: 0,
            description: An input of the successor's ID.,
          }
        templateTaskId: {$ref: '#/components/schemas/OptionalText'}
        createdAt: {$ref: '#/components/schemas/IsoDateTime'}
    ServiceRecord:
      type: object
      required:
        [
          id,
          boatId,
          engineId,
          reminderId,
          date,
          title,
          kind,
          costCents,
          currency,
          engineHours,
          notes,
          expenseId,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        boatId: {$ref: '#/components/schemas/Id'}
        engineId: {type: string, format: uuid, nullable: true}
        reminderId: {type: string, format: uuid, nullable: true}
        date: {$ref: '#/components/schemas/IsoDate'}
        title: {$ref: '#/components/schemas/Title'}
        kind: {type: string, enum: [routine, repair, inspection]}
        costCents: {$ref: '#/components/schemas/OptionalCents'}
        currency: {$ref: '#/components/schemas/Currency'}
        engineHours: {$ref: '#/components/schemas/OptionalHours'}
        notes: {$ref: '#/components/schemas/Notes'}
        expenseId: {type: string, format: uuid, nullable: true}
    Attachment:
      type: object
      required:
        [
          id,
          boatId,
          ownerType,
          ownerId,
          storageKey,
          mime,
          sizeBytes,
          fileName,
          sortIndex,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        boatId: {$ref: '#/components/schemas/Id'}
        ownerType: {type: string, enum: [service, expense, document]}
        ownerId: {$ref: '#/components/schemas/Id'}
        storageKey: {$ref: '#/components/schemas/StorageKey'}
        mime: {$ref: '#/components/schemas/MimeType'}
        sizeBytes: {$ref: '#/components/schemas/FileSize'}
        fileName:
          {
            type: string,
            maxLength: 255,
            nullable: true,
            description: Null for a camera or library image.,
          }
        sortIndex: {type: integer, minimum: 0}
    Document:
      type: object
      required:
        [
          id,
          boatId,
          type,
          title,
          issueDate,
          expiryDate,
          attachmentId,
          previousDocumentId,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        boatId: {$ref: '#/components/schemas/Id'}
        type:
          {
            type: string,
            enum: [insurance, registration, warranty, survey, other],
          }
        title: {$ref: '#/components/schemas/Title'}
        issueDate: {type: string, format: date, nullable: true}
        expiryDate: {type: string, format: date, nullable: true}
        attachmentId: {$ref: '#/components/schemas/Id'}
        previousDocumentId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: The document that this one renews.,
          }
    TripEngineHours:
      type: object
      required: [engineId, hours]
      properties:
        engineId: {$ref: '#/components/schemas/Id'}
        hours: {$ref: '#/components/schemas/Hours'}
    Trip:
      type: object
      required:
        [
          id,
          boatId,
          startAt,
          endAt,
          fromName,
          toName,
          startLat,
          startLng,
          endLat,
          endLng,
          fuelUsed,
          fuelCostCents,
          currency,
          engineHours,
          notes,
          expenseId,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        boatId: {$ref: '#/components/schemas/Id'}
        startAt: {$ref: '#/components/schemas/IsoDateTime'}
        endAt: {type: string, format: date-time, nullable: true}
        fromName: {$ref: '#/components/schemas/Title'}
        toName: {$ref: '#/components/schemas/OptionalText'}
        startLat: {$ref: '#/components/schemas/Latitude'}
        startLng: {$ref: '#/components/schemas/Longitude'}
        endLat: {$ref: '#/components/schemas/Latitude'}
        endLng: {$ref: '#/components/schemas/Longitude'}
        fuelUsed:
          {
            type: number,
            format: double,
            minimum: 0,
            nullable: true,
            description: Litres.,
          }
        fuelCostCents: {$ref: '#/components/schemas/OptionalCents'}
        currency: {$ref: '#/components/schemas/Currency'}
        engineHours:
          type: array
          items: {$ref: '#/components/schemas/TripEngineHours'}
        notes: {$ref: '#/components/schemas/Notes'}
        expenseId: {type: string, format: uuid, nullable: true}
    Expense:
      type: object
      required:
        [
          id,
          boatId,
          date,
          amountCents,
          currency,
          category,
          notes,
          sourceType,
          sourceId,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        boatId: {$ref: '#/components/schemas/Id'}
        date: {$ref: '#/components/schemas/IsoDate'}
        amountCents:
          {type: integer, format: int64, minimum: 1, maximum: 99999999999999}
        currency: {$ref: '#/components/schemas/Currency'}
        category:
          {
            type: string,
            enum:
              [fuel, repair, maintenance, mooring, insurance, equipment, other],
          }
        notes: {$ref: '#/components/schemas/Notes'}
        sourceType: {type: string, enum: [manual, service, trip]}
        sourceId: {type: string, format: uuid, nullable: true}
