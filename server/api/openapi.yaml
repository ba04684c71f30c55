openapi: 3.0.3
info:
  title: Rimwise API
  version: 1.0.0
  description: >-
    The API that the Rimwise phone app calls. It needs no sign-in. Clients must ignore unknown fields and tolerate
    unknown enum values.
paths:
  /catalog/version:
    get:
      operationId: getCatalogVersion
      summary: The current catalog version. It lags the database by at most one second.
      responses:
        '200':
          description: The current version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogVersion' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /catalog:
    get:
      operationId: getCatalog
      summary: The records that changed after a version, or the whole catalog.
      description: >-
        Returns a snapshot when `since` is absent, 0 or unknown, or when `revisionId` does not identify version `since`.
      parameters:
        - name: since
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
        - name: revisionId
          in: query
          schema: { type: string, maxLength: 64 }
      responses:
        '200':
          description: A snapshot or a delta, read from one database snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogChanges' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /catalog/events:
    get:
      operationId: streamCatalogEvents
      summary: A WebSocket that sends a CatalogVersion text message on connection and after each change.
      responses:
        '101':
          description: The connection is upgraded.
        default: { $ref: '#/components/responses/Error' }
  /vehicles/years:
    get:
      operationId: listVehicleYears
      summary: Model years, newest first.
      responses:
        '200':
          description: The model years.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/YearList' }
        default: { $ref: '#/components/responses/Error' }
  /vehicles/makes:
    get:
      operationId: listVehicleMakes
      summary: Makes in alphabetical order and in their usual casing.
      parameters:
        - $ref: '#/components/parameters/Year'
      responses:
        '200':
          description: The makes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MakeList' }
        default: { $ref: '#/components/responses/Error' }
  /vehicles/models:
    get:
      operationId: listVehicleModels
      summary: The models of a make in a model year.
      parameters:
        - $ref: '#/components/parameters/Year'
        - $ref: '#/components/parameters/Make'
      responses:
        '200':
          description: The models.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModelList' }
        default: { $ref: '#/components/responses/Error' }
  /vehicles/trims:
    get:
      operationId: listVehicleTrims
      summary: The trims of a model, including those that fitment rules name.
      parameters:
        - $ref: '#/components/parameters/Year'
        - $ref: '#/components/parameters/Make'
        - $ref: '#/components/parameters/Model'
      responses:
        '200':
          description: The trims.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrimList' }
        default: { $ref: '#/components/responses/Error' }
  /vehicles/decode:
    post:
      operationId: decodeVin
      summary: Decodes a VIN. The VIN travels in the body so that it stays out of URLs and logs.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DecodeRequest' }
      responses:
        '200':
          description: The vehicle.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DecodedVehicle' }
        default: { $ref: '#/components/responses/Error' }
  /images/{key}:
    get:
      operationId: getImage
      summary: A catalog image. Keys are immutable.
      parameters:
        - name: key
          in: path
          required: true
          schema: { type: string, maxLength: 128 }
      responses:
        '200':
          description: The image.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    Year: { name: year, in: query, required: true, schema: { type: integer } }
    Make:
      {
        name: make,
        in: query,
        required: true,
        schema: { type: string, minLength: 1, maxLength: 100 },
      }
    Model:
      {
        name: model,
        in: query,
        required: true,
        schema: { type: string, minLength: 1, maxLength: 100 },
      }
  responses:
    NotModified:
      description: The ETag in If-None-Match is current.
    Error:
      description: >-
        400 invalid_input, 404 vin_not_recognised or not_found, 429 quota_exceeded, 500 internal,
        502 provider_failure, 503 unavailable, 504 provider_timeout.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            [
              invalid_input,
              vin_not_recognised,
              not_found,
              quota_exceeded,
              internal,
              provider_failure,
              unavailable,
              provider_timeout,
            ]
        message: { type: string }
    CatalogVersion:
      type: object
      required: [version, revisionId]
      properties:
        version: { type: integer, format: int64 }
        revisionId: { type: string }
    CatalogChanges:
      type: object
      required:
        [
          version,
          revisionId,
          isSnapshot,
          manufacturer,
          clipStyles,
          products,
          fitmentRules,
          articles,
          contacts,
          deleted,
        ]
      properties:
        version: { type: integer, format: int64 }
        revisionId: { type: string }
        isSnapshot:
          type: boolean
          description: When true, the client replaces its catalog with these records.
        manufacturer: { $ref: '#/components/schemas/Manufacturer' }
        clipStyles:
          { type: array, items: { $ref: '#/components/schemas/ClipStyle' } }
        products:
          { type: array, items: { $ref: '#/components/schemas/Product' } }
        fitmentRules:
          { type: array, items: { $ref: '#/components/schemas/FitmentRule' } }
        articles:
          { type: array, items: { $ref: '#/components/schemas/Article' } }
        contacts:
          { type: array, items: { $ref: '#/components/schemas/Contact' } }
        deleted: { $ref: '#/components/schemas/Deletions' }
    Deletions:
      type: object
      description: Records that no longer exist. No record is both changed and deleted in one response.
      required:
        [clipStyleCodes, productIds, fitmentRuleIds, articleIds, contactIds]
      properties:
        clipStyleCodes: { type: array, items: { type: string } }
        productIds: { type: array, items: { type: string } }
        fitmentRuleIds: { type: array, items: { type: string } }
        articleIds: { type: array, items: { type: string } }
        contactIds: { type: array, items: { type: string } }
    Manufacturer:
      type: object
      description: Present in every response.
      required: [name, lineAName, lineBName]
      properties:
        name: { type: string }
        lineAName: { type: string }
        lineBName: { type: string }
    ImageUrl:
      type: string
      description: An https URL, or a path such as /images/{key} that is relative to the API's base URL.
    RimType:
      type: string
      enum: [steel, alloy, any]
    ClipStyle:
      type: object
      required: [code, name, description]
      properties:
        code: { type: string, description: Upper case. }
        name: { type: string }
        description: { type: string }
        imageUrl: { $ref: '#/components/schemas/ImageUrl' }
    Product:
      type: object
      required:
        [
          id,
          partNumber,
          barcodes,
          line,
          category,
          name,
          description,
          material,
          boxQty,
          rimTypes,
          articleIds,
          active,
          updatedAt,
        ]
      properties:
        id: { type: string }
        partNumber: { type: string }
        barcodes:
          type: array
          description: Lookup keys. A GTIN is 14 digits; other text is upper case. barcode_cases.json lists examples.
          items: { type: string }
        line: { type: string, enum: [lineA, lineB] }
        category: { type: string, enum: [clip, adhesive, tool, other] }
        name: { type: string }
        description: { type: string }
        material: { type: string, enum: [zinc, steel, lead, n/a] }
        weightGrams:
          type: number
          format: double
          description: For an adhesive weight, the weight of one segment. One ounce is 28.3495 g.
        nominalUnit:
          type: string
          enum: [g, oz]
          description: The unit stamped on the weight.
        boxQty: { type: integer }
        rimTypes:
          { type: array, items: { $ref: '#/components/schemas/RimType' } }
        clipStyleCode: { type: string }
        series:
          type: string
          description: The display name that the sizes of one product share.
        imageUrl: { $ref: '#/components/schemas/ImageUrl' }
        articleIds: { type: array, items: { type: string } }
        active: { type: boolean }
        updatedAt: { type: string, format: date-time }
    FitmentRule:
      type: object
      required:
        [
          id,
          make,
          model,
          yearFrom,
          yearTo,
          rimType,
          clipStyleCode,
          tapeRecommended,
          productIds,
          note,
        ]
      properties:
        id: { type: string }
        make: { type: string }
        model: { type: string }
        yearFrom: { type: integer }
        yearTo: { type: integer }
        trim: { type: string }
        rimType: { $ref: '#/components/schemas/RimType' }
        clipStyleCode: { type: string }
        tapeRecommended: { type: boolean }
        productIds:
          type: array
          description: When empty, the rule yields the clip-on weights of its clip style that suit its rim type.
          items: { type: string }
        note: { type: string }
    Article:
      type: object
      required: [id, kind, title, bodyRich, tags, updatedAt]
      properties:
        id: { type: string }
        kind: { type: string, enum: [article, policy] }
        title: { type: string }
        bodyRich:
          type: string
          description: Sanitised HTML. An img src is an ImageUrl. A video is an iframe with an https src.
        tags: { type: array, items: { type: string } }
        updatedAt: { type: string, format: date-time }
    Contact:
      type: object
      required: [id, name, region]
      properties:
        id: { type: string }
        name: { type: string, description: A role title. }
        region: { type: string }
        email: { type: string }
        phone: { type: string }
    YearList:
      type: object
      required: [years]
      properties:
        years: { type: array, items: { type: integer } }
    MakeList:
      type: object
      required: [makes]
      properties:
        makes: { type: array, items: { type: string } }
    ModelList:
      type: object
      required: [models]
      properties:
        models: { type: array, items: { type: string } }
    TrimList:
      type: object
      required: [trims]
      properties:
        trims: { type: array, items: { type: string } }
    DecodeRequest:
      type: object
      required: [vin]
      properties:
        vin: { type: string, pattern: '^[A-HJ-NPR-Z0-9]{17}$' }
    DecodedVehicle:
      type: object
      required: [year, make, model]
      properties:
        year: { type: integer }
        make: { type: string }
        model: { type: string }
        trim: { type: string, description: Can be a list such as LE/SE/XLE. }
