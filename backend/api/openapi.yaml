openapi: 3.0.3
info:
  title: Hoverspot API
  version: 1.1.0
  description: |
    Text lengths count Unicode code points. Clients read the server clock from the `Date` response header.

    Drones, licences and spots are written with PUT and a client UUID, so a replay is harmless. An edit applies when its
    `baseVersion` is the stored version, or when its `updatedAt`, clamped to the time of receipt, is later than the stored
    one. Otherwise the response is the stored record, with `superseded: true` when its content differs. A PUT to a deleted
    record is a 410, and a repeated DELETE succeeds. A create over a free limit is a 403 with code `plan_limit_reached`.
    A reference to a file that the caller has not uploaded is a 409 with code `media_missing`.

    Reviewer writes carry the `version` that the reviewer saw. A stale version is a 409 with code `version_conflict`.

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Report readiness. Returns 503 when PostgreSQL is unreachable.
      security: []
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Error' }

  /ping:
    get:
      operationId: getPing
      tags: [system]
      summary: Answer the connectivity probe of the app.
      security: []
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /live:
    get:
      operationId: connectLiveUpdates
      tags: [system]
      summary: Open the WebSocket that carries LiveEvent messages.
      description: >-
        A signed-in client sends `{"token": "..."}` as its first message to receive its private events too.
      security: []
      responses:
        '101':
          description: Each text message is one LiveEvent.
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveEvent' } } }
        default: { $ref: '#/components/responses/Error' }

  /zones:
    get:
      operationId: listZones
      tags: [airspace]
      summary: List every unexpired zone that intersects bbox, with exact geometry.
      description: >-
        Future zones are included. A bbox over 2 degrees wide or high is a 400, never a partial list.
      security: []
      parameters:
        - $ref: '#/components/parameters/Bbox'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ZoneList' } } }
        default: { $ref: '#/components/responses/Error' }

  /zone-sources:
    get:
      operationId: listZoneSources
      tags: [airspace]
      summary: List the sources of zone data.
      security: []
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ZoneSourceList' } } }
        default: { $ref: '#/components/responses/Error' }

  /country-rules:
    get:
      operationId: listCountryRules
      tags: [airspace]
      summary: List the rules of every country, published or not.
      security: []
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/CountryRuleList' } } }
        default: { $ref: '#/components/responses/Error' }

  /spots:
    get:
      operationId: listSpots
      tags: [spots]
      summary: List the approved spots in bbox, each with the zones that contain it.
      description: >-
        `styles` is comma-separated and selects the spots that have any of them. At most 2,500 spots are
        returned; a capped list is spread over bbox and has `truncated: true`.
      security: []
      parameters:
        - $ref: '#/components/parameters/Bbox'
        - { name: styles, in: query, schema: { type: string, pattern: '^(fpv|cinematic|miniquad|fun)(,(fpv|cinematic|miniquad|fun)){0,3}$' } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpotList' } } }
        default: { $ref: '#/components/responses/Error' }

  /spots/{id}:
    get:
      operationId: getSpot
      tags: [spots]
      summary: Get a spot. An unpublished spot is a 404 for everyone but its owner.
      security: [{}, { bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpotDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putSpot
      tags: [submissions]
      summary: Submit or edit a spot. A change returns it to pending.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SpotInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Spot' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSpot
      tags: [submissions]
      summary: Delete an own pending or rejected spot.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /me/spots:
    get:
      operationId: listOwnSpots
      tags: [submissions]
      summary: List the spots of the caller in every status, newest first.
      security: [{ bearer: [] }]
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpotList' } } }
        default: { $ref: '#/components/responses/Error' }

  /search:
    get:
      operationId: searchPlaces
      tags: [geocoding]
      summary: Search spot names and the place index. Nearer and larger results come first.
      security: []
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 100 } }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchResultList' } } }
        default: { $ref: '#/components/responses/Error' }

  /geocode/reverse:
    get:
      operationId: reverseGeocode
      tags: [geocoding]
      summary: Get the country of a point and the nearest named place.
      security: []
      parameters:
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Address' } } }
        default: { $ref: '#/components/responses/Error' }

  /geo/ip:
    get:
      operationId: getIpLocation
      tags: [geocoding]
      summary: Get the country of the client address. Returns 404 when it is unknown.
      security: []
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/IpLocation' } } }
        default: { $ref: '#/components/responses/Error' }

  /drone-models:
    get:
      operationId: listDroneModels
      tags: [fleet]
      summary: List the drone models, or those changed after since.
      security: []
      parameters:
        - { name: since, in: query, schema: { type: string, format: date-time } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/DroneModelList' } } }
        default: { $ref: '#/components/responses/Error' }

  /regions/plan:
    get:
      operationId: getRegionPlan
      tags: [regions]
      summary: List the 1-degree tiles of bbox or of a country, with their sizes.
      description: >-
        Takes exactly one of the parameters. More than 3,500 tiles is a 400 with code `region_too_large`.
      security: [{ bearer: [] }]
      parameters:
        - { name: bbox, in: query, schema: { $ref: '#/components/schemas/BboxText' } }
        - { name: countryCode, in: query, schema: { $ref: '#/components/schemas/CountryCode' } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/RegionPlan' } } }
        default: { $ref: '#/components/responses/Error' }

  /regions/tile:
    get:
      operationId: getRegionTile
      tags: [regions]
      summary: Get the zones, spots and places of one 1-degree tile. Needs Plus.
      security: [{ bearer: [] }]
      parameters:
        - { name: west, in: query, required: true, schema: { type: integer, minimum: -180, maximum: 179 } }
        - { name: south, in: query, required: true, schema: { type: integer, minimum: -90, maximum: 89 } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/RegionTile' } } }
        default: { $ref: '#/components/responses/Error' }

  /auth/signup:
    post:
      operationId: signUp
      tags: [account]
      summary: Create an account and a session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } } }
      responses:
        '201':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: logIn
      tags: [account]
      summary: Create a session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LogInRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: logOut
      tags: [account]
      summary: Revoke the session token.
      security: [{ bearer: [] }]
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [account]
      summary: Mail a reset code. The response is the same for an unknown email.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [account]
      summary: Set a password with a mailed code, revoke all sessions and create one.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetConfirmation' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getMe
      tags: [account]
      summary: Get the caller.
      security: [{ bearer: [] }]
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      tags: [account]
      summary: Change the display name or the language of mail.
      security: [{ bearer: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      tags: [account]
      summary: Delete the account with its records and files. Approved spots become anonymous.
      security: [{ bearer: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountDeletion' } } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /me/password:
    post:
      operationId: changePassword
      tags: [account]
      summary: Change the password and revoke the other sessions.
      security: [{ bearer: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChange' } } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /me/export:
    get:
      operationId: exportMe
      tags: [account]
      summary: Export the records of the caller.
      security: [{ bearer: [] }]
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/AccountExport' } } }
        default: { $ref: '#/components/responses/Error' }

  /subscription:
    post:
      operationId: submitReceipt
      tags: [account]
      summary: Verify a store receipt and grant Plus.
      security: [{ bearer: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Receipt' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }

  /drones:
    get:
      operationId: listDrones
      tags: [fleet]
      summary: List the drones of the caller, oldest first.
      security: [{ bearer: [] }]
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/DroneList' } } }
        default: { $ref: '#/components/responses/Error' }

  /drones/{id}:
    get:
      operationId: getDrone
      tags: [fleet]
      summary: Get a drone.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Drone' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putDrone
      tags: [fleet]
      summary: Create or update a drone and return the stored record.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DroneInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Drone' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDrone
      tags: [fleet]
      summary: Delete a drone and its file.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /licences:
    get:
      operationId: listLicences
      tags: [licences]
      summary: List the licences of the caller, oldest first.
      security: [{ bearer: [] }]
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/LicenceList' } } }
        default: { $ref: '#/components/responses/Error' }

  /licences/{id}:
    get:
      operationId: getLicence
      tags: [licences]
      summary: Get a licence.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Licence' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putLicence
      tags: [licences]
      summary: Create or update a licence and return the stored record.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LicenceInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Licence' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteLicence
      tags: [licences]
      summary: Delete a licence and its file.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /favourites:
    get:
      operationId: listFavourites
      tags: [favourites]
      summary: List the favourites of the caller, newest first.
      security: [{ bearer: [] }]
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/FavouriteList' } } }
        default: { $ref: '#/components/responses/Error' }

  /favourites/{spotId}:
    put:
      operationId: putFavourite
      tags: [favourites]
      summary: Add a favourite.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/SpotId'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFavourite
      tags: [favourites]
      summary: Remove a favourite.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/SpotId'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Upload a JPEG or PNG photo, or a PDF licence scan, of less than 10 MB.
      security: [{ bearer: [] }]
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/MediaUpload' } } }
      responses:
        '201':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
        default: { $ref: '#/components/responses/Error' }

  /media/{id}:
    get:
      operationId: downloadMedia
      tags: [media]
      summary: Download a file. Only the photos of approved spots are public.
      security: [{}, { bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: size, in: query, schema: { type: string, enum: [full, thumbnail] } }
      responses:
        '200':
          description: The file.
          headers: { Cache-Control: { schema: { type: string } } }
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMedia
      tags: [media]
      summary: Delete an own file that no record refers to.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /reports:
    get:
      operationId: listOwnReports
      tags: [reports]
      summary: List the reports of the caller, newest first.
      security: [{ bearer: [] }]
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportList' } } }
        default: { $ref: '#/components/responses/Error' }

  /reports/{id}:
    put:
      operationId: putReport
      tags: [reports]
      summary: Report a problem with a spot, or a wrong or missing zone at a point.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReport
      tags: [reports]
      summary: Withdraw an own report.
      security: [{ bearer: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /review/summary:
    get:
      operationId: getReviewSummary
      tags: [review]
      summary: Count the pending spots and the open reports.
      security: [{ bearer: [reviewer] }]
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewSummary' } } }
        default: { $ref: '#/components/responses/Error' }

  /review/spots:
    get:
      operationId: listPendingSpots
      tags: [review]
      summary: List the pending spots, oldest submission first, 20 a page.
      security: [{ bearer: [reviewer] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpotList' } } }
        default: { $ref: '#/components/responses/Error' }

  /review/spots/{id}:
    get:
      operationId: getSpotForReview
      tags: [review]
      summary: Get a pending or approved spot.
      security: [{ bearer: [reviewer] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpotDetail' } } }
        default: { $ref: '#/components/responses/Error' }

  /review/spots/{id}/approve:
    post:
      operationId: approveSpot
      tags: [review]
      summary: Publish a pending spot of another user.
      security: [{ bearer: [reviewer] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Approval' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Spot' } } }
        default: { $ref: '#/components/responses/Error' }

  /review/spots/{id}/reject:
    post:
      operationId: rejectSpot
      tags: [review]
      summary: Reject a pending spot.
      security: [{ bearer: [reviewer] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Rejection' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Spot' } } }
        default: { $ref: '#/components/responses/Error' }

  /review/spots/{id}/unpublish:
    post:
      operationId: unpublishSpot
      tags: [review]
      summary: Change an approved spot to rejected.
      security: [{ bearer: [reviewer] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Rejection' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Spot' } } }
        default: { $ref: '#/components/responses/Error' }

  /review/reports:
    get:
      operationId: listOpenReports
      tags: [review]
      summary: List the open reports, oldest first, 20 a page.
      security: [{ bearer: [reviewer] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportList' } } }
        default: { $ref: '#/components/responses/Error' }

  /review/reports/{id}/resolve:
    post:
      operationId: resolveReport
      tags: [review]
      summary: Mark a report as resolved.
      security: [{ bearer: [reviewer] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /review/zones:
    get:
      operationId: listReviewedZones
      tags: [review]
      summary: List the zones that reviewers drew or edited, latest change first, 20 a page.
      security: [{ bearer: [reviewer] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ZonePage' } } }
        default: { $ref: '#/components/responses/Error' }

  /review/zones/{id}:
    get:
      operationId: getZoneForReview
      tags: [review]
      summary: Get a zone with its change history.
      security: [{ bearer: [reviewer] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ZoneDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putZone
      tags: [review]
      summary: Create or edit a zone. A later seed or import keeps the edit.
      security: [{ bearer: [reviewer] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ZoneInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Zone' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteZone
      tags: [review]
      summary: Delete a zone. A later seed or import keeps the deletion.
      security: [{ bearer: [reviewer] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: version, in: query, required: true, schema: { type: integer, format: int32, minimum: 1 } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /review/country-rules/{countryCode}:
    put:
      operationId: putCountryRule
      tags: [review]
      summary: Edit, publish or withdraw a country rule.
      security: [{ bearer: [reviewer] }]
      parameters:
        - { name: countryCode, in: path, required: true, schema: { $ref: '#/components/schemas/CountryCode' } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CountryRuleInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/CountryRule' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearer: { type: http, scheme: bearer }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    SpotId: { name: spotId, in: path, required: true, schema: { type: string, format: uuid } }
    Bbox: { name: bbox, in: query, required: true, schema: { $ref: '#/components/schemas/BboxText' } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 200 } }

  responses:
    Error:
      description: The request failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }

  schemas:
    ErrorCode:
      type: string
      enum: [validation_failed, unauthenticated, invalid_credentials, invalid_reset_code, email_taken, forbidden, plan_limit_reached, plus_required, receipt_refused, not_found, method_not_allowed, deleted, version_conflict, self_review, spot_approved, media_missing, media_in_use, quota_exceeded, invalid_geometry, rule_not_publishable, region_too_large, payload_too_large, unsupported_media_type, rate_limited, unavailable, internal_error]

    ErrorResponse:
      type: object
      required: [code, message, fields, requestId]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fields: { type: object, additionalProperties: { type: string }, description: 'The cause for each invalid field, by field name.' }
        requestId: { type: string }

    Health:
      type: object
      required: [database, redis]
      properties:
        database: { type: boolean }
        redis: { type: boolean }

    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }

    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }

    CountryCode: { type: string, pattern: '^[A-Z]{2}$' }

    BboxText: { type: string, maxLength: 120, description: 'west,south,east,north in degrees. west > east crosses 180 degrees.' }

    Bounds:
      description: west > east crosses 180 degrees.
      type: object
      required: [west, south, east, north]
      properties:
        west: { type: number, format: double }
        south: { type: number, format: double }
        east: { type: number, format: double }
        north: { type: number, format: double }

    Polygon:
      description: A GeoJSON polygon. Positions are [lng, lat], rings are closed, and no ring crosses 180 degrees.
      type: object
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [Polygon] }
        coordinates: { type: array, items: { type: array, items: { type: array, items: { type: number, format: double }, minItems: 2, maxItems: 2 }, minItems: 4 }, minItems: 1 }
      x-go-type: json.RawMessage

    PublishedCountryCodes: { type: array, items: { type: string }, description: 'The countries whose rule was published in the database snapshot that produced this response. Zones fetched before a country was published never give Allowed there.' }

    ZoneType:
      type: string
      enum: [prohibited, restricted, controlled, nature, advisory]

    ZoneCategory:
      description: What a zone protects. It selects the icon and the explanation, never the verdict.
      type: string
      enum: [airport, airfield, heliport, country, park, city, government, heritage, military, nuclear, other]

    ZoneFloor:
      description: The published lower limit of a zone that does not start at the surface.
      type: object
      required: [altitudeM, reference]
      properties:
        altitudeM: { type: integer }
        reference: { type: string, enum: [ground, sea_level, unknown] }

    ZoneSummary:
      type: object
      required: [id, groupId, sourceId, name, type, category, maxAltitudeM, authority, authorityUrl, notes, conditions, schedule, floor, validFrom, validTo, version, updatedAt]
      properties:
        id: { type: string, format: uuid }
        groupId: { type: string, description: 'Shared by the parts of one published zone.' }
        sourceId: { type: string }
        name: { type: string }
        type: { $ref: '#/components/schemas/ZoneType' }
        category: { $ref: '#/components/schemas/ZoneCategory' }
        maxAltitudeM: { type: integer, nullable: true, description: 'The height above ground that a pilot may reach.' }
        authority: { type: string }
        authorityUrl: { type: string, nullable: true }
        notes: { type: string }
        conditions: { type: string }
        schedule: { type: string }
        floor: { allOf: [{ $ref: '#/components/schemas/ZoneFloor' }], nullable: true }
        validFrom: { type: string, format: date-time, nullable: true }
        validTo: { type: string, format: date-time, nullable: true }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }

    Zone:
      allOf:
        - $ref: '#/components/schemas/ZoneSummary'
        - type: object
          required: [geometry]
          properties:
            geometry: { $ref: '#/components/schemas/Polygon' }

    ZoneSource:
      type: object
      required: [id, name, kind, countryCodes, partial, expired, dataDate, attribution]
      properties:
        id: { type: string }
        name: { type: string }
        kind: { type: string, enum: [official, estimated, reviewer] }
        countryCodes: { type: array, items: { type: string }, description: 'The countries that the source covers. Empty for a worldwide source.' }
        partial: { type: boolean, description: 'True when the source holds only some of the zones of its country.' }
        expired: { type: boolean, description: 'True when most zones of the source have expired.' }
        dataDate: { type: string, format: date-time }
        attribution: { type: string }
        translations:
          type: object
          x-go-type-skip-optional-pointer: true
          additionalProperties: { type: object, additionalProperties: { type: string } }
          description: >-
            By language code, a table from English text to its translation, for the name and attribution of the source and
            the name, authority and notes of its zones. `{}` in a key and its value stands for text that stays unchanged.

    ZoneSourceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ZoneSource' } }

    ZoneList:
      type: object
      required: [items, complete, publishedCountryCodes]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Zone' } }
        complete: { type: boolean }
        publishedCountryCodes: { $ref: '#/components/schemas/PublishedCountryCodes' }

    Regime:
      type: string
      enum: [open, permit, visitors_barred, banned]

    RegistrationRequirement:
      type: string
      enum: [by_weight, always, none, unknown]

    CountryRule:
      type: object
      required: [countryCode, published, publishedUntil, regime, defaultMaxAltitudeM, registration, registrationAboveG, registrationIncludesThreshold, registrationIfCamera, cameraRuleMinWeightG, summary, summaryTranslations, authority, authorityUrl, officialMapUrl, reviewedOn, version, updatedAt]
      properties:
        countryCode: { type: string }
        published: { type: boolean, description: 'Only a published rule gives Allowed.' }
        publishedUntil: { type: string, format: date-time, nullable: true, description: 'The time at which most official zones of the country will have expired.' }
        regime: { $ref: '#/components/schemas/Regime' }
        defaultMaxAltitudeM: { type: integer, nullable: true }
        registration: { $ref: '#/components/schemas/RegistrationRequirement' }
        registrationAboveG: { type: integer, nullable: true }
        registrationIncludesThreshold: { type: boolean, description: 'True for "250 g or more", false for "more than 250 g".' }
        registrationIfCamera: { type: boolean, description: 'True when a camera drone needs registration below registrationAboveG too.' }
        cameraRuleMinWeightG: { type: integer, nullable: true, description: 'The weight from which registrationIfCamera applies. Null is any weight.' }
        summary: { type: string, description: 'English, one rule a line.' }
        summaryTranslations: { type: object, additionalProperties: { type: string }, description: 'The summary by language code.' }
        authority: { type: string }
        authorityUrl: { type: string, nullable: true }
        officialMapUrl: { type: string, nullable: true }
        reviewedOn: { type: string, format: date }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }

    CountryRuleList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CountryRule' } }

    CountryRuleInput:
      type: object
      required: [version, published, defaultMaxAltitudeM, registration, registrationAboveG, registrationIncludesThreshold, registrationIfCamera, summary, authority, officialMapUrl]
      properties:
        version: { type: integer, minimum: 1, maximum: 2147483647 }
        published: { type: boolean }
        defaultMaxAltitudeM: { type: integer, minimum: 0, maximum: 1000, nullable: true }
        registration: { $ref: '#/components/schemas/RegistrationRequirement' }
        registrationAboveG: { type: integer, minimum: 0, maximum: 25000, nullable: true }
        registrationIncludesThreshold: { type: boolean }
        registrationIfCamera: { type: boolean }
        summary: { type: string, minLength: 1, maxLength: 2000 }
        authority: { type: string, minLength: 1, maxLength: 120 }
        officialMapUrl: { type: string, maxLength: 500, pattern: '^https?://\S+$', nullable: true }

    ZoneInput:
      type: object
      required: [name, type, geometry, authority]
      properties:
        version: { type: integer, minimum: 1, maximum: 2147483647, description: 'The version that the reviewer edited. Absent for a new zone.' }
        name: { type: string, minLength: 1, maxLength: 120 }
        type: { $ref: '#/components/schemas/ZoneType' }
        geometry: { $ref: '#/components/schemas/Polygon' }
        maxAltitudeM: { type: integer, minimum: 0, maximum: 1000, nullable: true }
        authority: { type: string, minLength: 1, maxLength: 120 }
        notes: { type: string, maxLength: 2000 }
        validFrom: { type: string, format: date-time, nullable: true }
        validTo: { type: string, format: date-time, nullable: true }

    ZoneChange:
      type: object
      required: [action, reviewerName, changedAt]
      properties:
        action: { type: string, enum: [created, edited, deleted] }
        reviewerName: { type: string, nullable: true, description: 'Null when the account was deleted.' }
        changedAt: { type: string, format: date-time }

    ZoneDetail:
      type: object
      required: [zone, changes]
      properties:
        zone: { $ref: '#/components/schemas/Zone' }
        changes: { type: array, items: { $ref: '#/components/schemas/ZoneChange' } }

    ZonePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ZoneSummary' } }
        nextCursor: { type: string }

    SpotStyle:
      type: string
      enum: [fpv, cinematic, miniquad, fun]

    SpotStatus:
      type: string
      enum: [pending, approved, rejected]

    SpotKind:
      type: string
      enum: [coast, cliff, island, lake, river, waterfall, mountain, volcano, canyon, desert, forest, field, castle, lighthouse, bridge, quarry, other]

    Media:
      type: object
      required: [id, url, thumbnailUrl, contentType, width, height]
      properties:
        id: { type: string, format: uuid }
        url: { type: string, description: 'A path relative to the API address.' }
        thumbnailUrl: { type: string, nullable: true }
        contentType: { type: string }
        width: { type: integer, nullable: true }
        height: { type: integer, nullable: true }

    Spot:
      type: object
      required: [id, name, description, lat, lng, countryCode, kind, styles, origin, status, rejectReason, photoIds, zones, version, createdAt, updatedAt, submittedAt, reviewedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        descriptionTranslations: { type: object, x-go-type-skip-optional-pointer: true, additionalProperties: { type: string }, description: 'The description by language code. Only the shipped catalogue has it.' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        countryCode: { type: string, nullable: true }
        kind: { $ref: '#/components/schemas/SpotKind' }
        styles: { type: array, items: { $ref: '#/components/schemas/SpotStyle' } }
        origin: { type: string, enum: [catalogue, pilot] }
        status: { $ref: '#/components/schemas/SpotStatus' }
        rejectReason: { type: string, nullable: true }
        photoIds: { type: array, items: { type: string, format: uuid }, description: 'In display order. Each is downloaded from /media/{id}.' }
        zones: { type: array, items: { $ref: '#/components/schemas/ZoneSummary' }, description: 'Every unexpired zone that contains the spot.' }
        version: { type: integer }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        reviewedAt: { type: string, format: date-time, nullable: true }
        superseded: { type: boolean, description: 'Only in a PUT response. True when a later edit was already stored and this one was not applied.' }

    SpotList:
      type: object
      required: [items, truncated, publishedCountryCodes]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Spot' } }
        truncated: { type: boolean }
        nextCursor: { type: string }
        publishedCountryCodes: { $ref: '#/components/schemas/PublishedCountryCodes' }

    SpotDetail:
      allOf:
        - $ref: '#/components/schemas/Spot'
        - type: object
          required: [publishedCountryCodes]
          properties:
            publishedCountryCodes: { $ref: '#/components/schemas/PublishedCountryCodes' }

    SpotInput:
      type: object
      required: [name, description, lat, lng, styles, photoIds, updatedAt]
      properties:
        name: { type: string, minLength: 3, maxLength: 60 }
        description: { type: string, maxLength: 1000 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        styles: { type: array, items: { $ref: '#/components/schemas/SpotStyle' }, minItems: 1, maxItems: 4, uniqueItems: true }
        photoIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 6, uniqueItems: true }
        updatedAt: { type: string, format: date-time, description: 'The time of the edit on the server clock.' }
        baseVersion: { type: integer, minimum: 1, maximum: 2147483647, description: 'The version that the edit is based on.' }

    Approval:
      type: object
      required: [version]
      properties:
        version: { type: integer, minimum: 1, maximum: 2147483647 }

    Rejection:
      type: object
      required: [version, reason]
      properties:
        version: { type: integer, minimum: 1, maximum: 2147483647 }
        reason: { type: string, minLength: 1, maxLength: 500 }

    ReviewSummary:
      type: object
      required: [pendingSpotCount, openReportCount]
      properties:
        pendingSpotCount: { type: integer }
        openReportCount: { type: integer }

    Place:
      type: object
      required: [name, region, countryCode, lat, lng, population]
      properties:
        name: { type: string }
        region: { type: string, nullable: true }
        countryCode: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        population: { type: integer }

    SearchResult:
      type: object
      required: [type, id, name, region, countryCode, lat, lng]
      properties:
        type: { type: string, enum: [spot, place, country] }
        id: { type: string, description: 'For a spot, the spot id.' }
        name: { type: string }
        region: { type: string, nullable: true }
        countryCode: { type: string, nullable: true }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        bounds: { $ref: '#/components/schemas/Bounds' }

    SearchResultList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SearchResult' } }

    Address:
      type: object
      required: [countryCode, place, distanceM]
      properties:
        countryCode: { type: string, nullable: true }
        place: { allOf: [{ $ref: '#/components/schemas/Place' }], nullable: true, description: 'The nearest town within 100 km.' }
        distanceM: { type: integer, nullable: true }

    IpLocation:
      type: object
      required: [countryCode, lat, lng, bounds]
      properties:
        countryCode: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        bounds: { $ref: '#/components/schemas/Bounds' }

    RegionPlanTile:
      type: object
      required: [west, south, sizeBytes]
      properties:
        west: { type: integer }
        south: { type: integer }
        sizeBytes: { type: integer, description: 'An estimate that includes thumbnails.' }

    RegionPlan:
      type: object
      required: [bounds, tiles, zoneCount, spotCount]
      properties:
        bounds: { $ref: '#/components/schemas/Bounds' }
        tiles: { type: array, items: { $ref: '#/components/schemas/RegionPlanTile' } }
        zoneCount: { type: integer }
        spotCount: { type: integer }

    RegionTile:
      description: Complete and never truncated.
      type: object
      required: [zones, spots, places, publishedCountryCodes]
      properties:
        zones: { type: array, items: { $ref: '#/components/schemas/Zone' } }
        spots: { type: array, items: { $ref: '#/components/schemas/Spot' } }
        places: { type: array, items: { $ref: '#/components/schemas/Place' } }
        publishedCountryCodes: { $ref: '#/components/schemas/PublishedCountryCodes' }

    Language:
      type: string
      enum: [en, fr, de]

    User:
      type: object
      required: [id, email, displayName, role, plus, plusUntil, language, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { type: string, enum: [pilot, reviewer] }
        plus: { type: boolean }
        plusUntil: { type: string, format: date-time, nullable: true }
        language: { $ref: '#/components/schemas/Language' }
        createdAt: { type: string, format: date-time }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    Email: { type: string, minLength: 3, maxLength: 254, description: 'Case and surrounding spaces are ignored.' }

    NewPassword: { type: string, minLength: 8, maxLength: 72, description: 'At most 72 bytes of UTF-8.' }

    Password: { type: string, minLength: 1, maxLength: 72 }

    DisplayName: { type: string, minLength: 1, maxLength: 40 }

    SignUpRequest:
      type: object
      required: [email, password, displayName]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        language: { $ref: '#/components/schemas/Language' }

    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }

    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }

    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 1, maxLength: 20, description: 'The 8 mailed digits. Spaces are ignored.' }
        password: { $ref: '#/components/schemas/NewPassword' }

    UserUpdate:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        language: { $ref: '#/components/schemas/Language' }

    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }

    AccountDeletion:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }

    Receipt:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 20000 }

    AccountExport:
      type: object
      required: [user, drones, licences, favourites, spots, reports]
      properties:
        user: { $ref: '#/components/schemas/User' }
        drones: { type: array, items: { $ref: '#/components/schemas/Drone' } }
        licences: { type: array, items: { $ref: '#/components/schemas/Licence' } }
        favourites: { type: array, items: { $ref: '#/components/schemas/Favourite' } }
        spots: { type: array, items: { $ref: '#/components/schemas/Spot' } }
        reports: { type: array, items: { $ref: '#/components/schemas/Report' } }

    DroneModel:
      type: object
      required: [id, maker, name, weightG, class, weightBasis, hasCamera, updatedAt]
      properties:
        id: { type: string }
        maker: { type: string }
        name: { type: string }
        weightG: { type: integer }
        class: { type: string, nullable: true }
        weightBasis: { type: string, enum: [takeoff, dry], description: 'A dry weight excludes the battery.' }
        hasCamera: { type: boolean }
        updatedAt: { type: string, format: date-time }

    DroneModelList:
      type: object
      required: [items, cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DroneModel' } }
        cursor: { type: string, format: date-time, description: 'The value of since for the next request.' }

    DroneInput:
      type: object
      required: [nickname, weightG, updatedAt]
      properties:
        modelId: { type: string, maxLength: 80, nullable: true }
        nickname: { type: string, minLength: 1, maxLength: 40 }
        serial: { type: string, maxLength: 60, nullable: true }
        registrationNo: { type: string, maxLength: 60, nullable: true }
        weightG: { type: integer, minimum: 1, maximum: 25000 }
        hasCamera: { type: boolean, description: 'Absent is true.' }
        photoId: { type: string, format: uuid, nullable: true }
        updatedAt: { type: string, format: date-time, description: 'The time of the edit on the server clock.' }
        baseVersion: { type: integer, minimum: 1, maximum: 2147483647, description: 'The version that the edit is based on.' }

    Drone:
      type: object
      required: [id, modelId, nickname, serial, registrationNo, weightG, hasCamera, photoId, photoUrl, version, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        modelId: { type: string, nullable: true }
        nickname: { type: string }
        serial: { type: string, nullable: true }
        registrationNo: { type: string, nullable: true }
        weightG: { type: integer }
        hasCamera: { type: boolean }
        photoId: { type: string, format: uuid, nullable: true }
        photoUrl: { type: string, nullable: true }
        version: { type: integer }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        superseded: { type: boolean, description: 'Only in a PUT response. True when a later edit was already stored and this one was not applied.' }

    DroneList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Drone' } }

    LicenceType:
      type: string
      enum: [registration, competency, insurance, other]

    LicenceInput:
      type: object
      required: [type, authority, number, issuedOn, updatedAt]
      properties:
        type: { $ref: '#/components/schemas/LicenceType' }
        authority: { type: string, minLength: 1, maxLength: 80 }
        number: { type: string, minLength: 1, maxLength: 60 }
        issuedOn: { type: string, format: date }
        expiresOn: { type: string, format: date, nullable: true }
        fileId: { type: string, format: uuid, nullable: true }
        updatedAt: { type: string, format: date-time, description: 'The time of the edit on the server clock.' }
        baseVersion: { type: integer, minimum: 1, maximum: 2147483647, description: 'The version that the edit is based on.' }

    Licence:
      type: object
      required: [id, type, authority, number, issuedOn, expiresOn, fileId, fileUrl, fileContentType, version, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/LicenceType' }
        authority: { type: string }
        number: { type: string }
        issuedOn: { type: string, format: date }
        expiresOn: { type: string, format: date, nullable: true }
        fileId: { type: string, format: uuid, nullable: true }
        fileUrl: { type: string, nullable: true }
        fileContentType: { type: string, nullable: true }
        version: { type: integer }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        superseded: { type: boolean, description: 'Only in a PUT response. True when a later edit was already stored and this one was not applied.' }

    LicenceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Licence' } }

    Favourite:
      type: object
      required: [spotId, spot, createdAt]
      properties:
        spotId: { type: string, format: uuid }
        spot: { allOf: [{ $ref: '#/components/schemas/Spot' }], nullable: true, description: 'Null while the spot is not published.' }
        createdAt: { type: string, format: date-time }

    FavouriteList:
      type: object
      required: [items, publishedCountryCodes]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Favourite' } }
        publishedCountryCodes: { $ref: '#/components/schemas/PublishedCountryCodes' }

    MediaPurpose:
      type: string
      enum: [spot_photo, drone_photo, licence_scan]

    MediaUpload:
      type: object
      required: [file, purpose]
      properties:
        file: { type: string, format: binary }
        purpose: { $ref: '#/components/schemas/MediaPurpose' }
        id: { type: string, format: uuid, description: 'A client UUID, so that a repeated upload is harmless.' }

    ReportInput:
      description: Takes spotId for a spot report, or lat and lng for a zone report.
      type: object
      required: [text]
      properties:
        spotId: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        text: { type: string, minLength: 1, maxLength: 500 }

    Report:
      type: object
      required: [id, spotId, spotName, lat, lng, text, createdAt, resolvedAt]
      properties:
        id: { type: string, format: uuid }
        spotId: { type: string, format: uuid, nullable: true }
        spotName: { type: string, nullable: true }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        text: { type: string }
        createdAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time, nullable: true }

    ReportList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { type: string }

    LiveEvent:
      description: Names the data to fetch again. `submissions` goes to the owner only, and `review` to reviewers only.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [zones, spots, country_rules, submissions, review] }
        bounds: { $ref: '#/components/schemas/Bounds' }
