openapi: 3.0.3
info:
  title: Fairday API
  version: 0.1.0
paths:
  /auth/password-reset:
    post:
      operationId: authPasswordResetCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset/confirm:
    post:
      operationId: authPasswordResetConfirmCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmationRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signin:
    post:
      operationId: authSigninCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signout:
    post:
      operationId: authSignoutCreate
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signup:
    post:
      operationId: authSignupCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings:
    get:
      operationId: bookingsList
      description: List the bookings that the caller may see, in every state, by start
        time.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: fairId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
        description: Words that must each occur in the student's or the employer's
          name.
      - in: query
        name: studentId
        schema:
          type: string
          format: uuid
      tags:
      - bookings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingWithEvaluationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: bookingsCreate
      description: Book a slot. A slot that the student already holds answers 200
        with that booking.
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotChoiceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/attendance:
    post:
      operationId: bookingsAttendanceCreate
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttendanceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingWithEvaluation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/cancel:
    post:
      operationId: bookingsCancelCreate
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingWithEvaluation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/evaluation:
    put:
      operationId: bookingsEvaluationUpdate
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EvaluationInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingWithEvaluation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{bookingId}/reschedule:
    post:
      operationId: bookingsRescheduleCreate
      description: Replace the booking with one of the same employer and fair. A repeat
        answers 200.
      parameters:
      - in: path
        name: bookingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotChoiceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /employers:
    get:
      operationId: employersList
      tags:
      - employers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Employer'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /employers/{employerId}/logo:
    put:
      operationId: employersLogoUpdate
      parameters:
      - in: path
        name: employerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - employers
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImageUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employer'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /employers/import-template.csv:
    get:
      operationId: employersImportTemplate.csvRetrieve
      description: Download the header row of an employer spreadsheet.
      tags:
      - employers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs:
    get:
      operationId: fairsList
      parameters:
      - in: query
        name: scope
        schema:
          enum:
          - mine
          type: string
          minLength: 1
        description: |-
          Lists the signed-in caller's fairs, past ones too.

          * `mine` - mine
      tags:
      - fairs
      security:
      - {}
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Fair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: fairsCreate
      tags:
      - fairs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FairCreationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fair'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}:
    get:
      operationId: fairsRetrieve
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: fairsPartialUpdate
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFairInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: fairsDestroy
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/announcements:
    get:
      operationId: fairsAnnouncementsList
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: fairsAnnouncementsCreate
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnouncementInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/bookings.csv:
    get:
      operationId: exportBookings
      description: Download a recruiter's candidates, or the bookings of a counselor's
        linked students.
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/booths:
    put:
      operationId: fairsBoothsUpdate
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      requestBody:
        content:
          application/json:
            schema:
              type: array
              items:
                $ref: '#/components/schemas/BoothInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Booth'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/calendar.ics:
    get:
      operationId: fairsCalendarRetrieve
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/calendar:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/employers:
    get:
      operationId: fairsEmployersList
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      responses:
        '200':
          headers:
            ETag:
              schema:
                type: string
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DirectoryEntry'
          description: ''
        '304':
          headers:
            ETag:
              schema:
                type: string
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: fairsEmployersCreate
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDirectoryEntryRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectoryEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/employers/{employerId}:
    patch:
      operationId: fairsEmployersPartialUpdate
      parameters:
      - in: path
        name: employerId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDirectoryEntryInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectoryEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: fairsEmployersDestroy
      parameters:
      - in: path
        name: employerId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/employers/{employerId}/waitlist:
    put:
      operationId: fairsEmployersWaitlistUpdate
      parameters:
      - in: path
        name: employerId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: fairsEmployersWaitlistDestroy
      parameters:
      - in: path
        name: employerId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/employers/import:
    post:
      operationId: fairsEmployersImportCreate
      description: Preview or apply a spreadsheet. With errors, only `skipInvalidRows`
        writes anything.
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/EmployerImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/floor-plan:
    put:
      operationId: fairsFloorPlanUpdate
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImageUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/presence:
    put:
      operationId: fairsPresenceUpdate
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: fairsPresenceDestroy
      description: A recruiter who has slots at the fair stays in its directory.
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/report:
    get:
      operationId: fairsReportRetrieve
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FairReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/resumes.zip:
    get:
      operationId: exportResumes
      description: Download the résumés of the students who booked the caller's employer
        at the fair.
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/slots:
    get:
      operationId: fairsSlotsList
      description: List the fair's slots by start time, including full and closed
        ones.
      parameters:
      - in: query
        name: employerId
        schema:
          type: string
          format: uuid
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: fairsSlotsCreate
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotSeriesRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /fairs/{fairId}/waitlist:
    get:
      operationId: fairsWaitlistList
      description: List the employers whose waitlist the student is on.
      parameters:
      - in: path
        name: fairId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fairs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/WaitlistEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /favorites:
    put:
      operationId: favoritesUpdate
      description: Merge the favorites by last write and return all of the caller's.
      tags:
      - favorites
      requestBody:
        content:
          application/json:
            schema:
              type: array
              items:
                $ref: '#/components/schemas/FavoriteInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FavoriteSyncResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: healthRetrieve
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /images/{imageId}.webp:
    get:
      operationId: imagesRetrieve
      parameters:
      - in: path
        name: imageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - images
      responses:
        '200':
          content:
            image/webp:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invite-codes:
    get:
      operationId: inviteCodesList
      parameters:
      - in: query
        name: employerId
        schema:
          type: string
          format: uuid
      tags:
      - invite-codes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/InviteCode'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: inviteCodesCreate
      tags:
      - invite-codes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InviteCode'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invite-codes/{code}:
    delete:
      operationId: inviteCodesDestroy
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - invite-codes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: mePartialUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: meDestroy
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/notifications:
    get:
      operationId: meNotificationsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/notifications/read:
    post:
      operationId: meNotificationsReadCreate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkNotificationsReadRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/push-token:
    put:
      operationId: mePushTokenUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/resume:
    post:
      operationId: meResumeCreate
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ResumeUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Resume'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: meResumeDestroy
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/resume/access:
    get:
      operationId: meResumeAccessRetrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResumeAccessSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notes:
    put:
      operationId: notesUpdate
      description: Merge the notes by last write and return all of the caller's.
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              type: array
              items:
                $ref: '#/components/schemas/NoteInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoteSyncResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recruiters:
    get:
      operationId: recruitersList
      parameters:
      - in: query
        name: employerId
        schema:
          type: string
          format: uuid
      tags:
      - recruiters
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RecruiterAccount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recruiters/{recruiterId}:
    delete:
      operationId: recruitersDestroy
      description: Delete the recruiter's account and future slots.
      parameters:
      - in: path
        name: recruiterId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recruiters
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /resumes/{resumeId}/file:
    get:
      operationId: resumesFileRetrieve
      parameters:
      - in: path
        name: resumeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - resumes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /schools:
    get:
      operationId: schoolsList
      tags:
      - schools
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/School'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /slots/{slotId}:
    delete:
      operationId: slotsDestroy
      description: Delete a slot that has not started, cancel its bookings and notify
        their students.
      parameters:
      - in: path
        name: slotId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - slots
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /students:
    get:
      operationId: studentsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 200
        description: Words of the name or email, in any letter case, with or without
          accents.
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStudentList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tips:
    get:
      operationId: tipsList
      tags:
      - tips
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TipArticle'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The database or the file storage is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Announcement:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        fairId:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 200
        body:
          type: string
          maxLength: 2000
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - createdAt
      - fairId
      - id
      - title
    AnnouncementInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: 'Makes a retry safe: a repeated id notifies nobody again.'
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - body
      - title
    AttendanceRequest:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/AttendanceStateEnum'
      required:
      - state
    AttendanceStateEnum:
      enum:
      - attended
      - noShow
      type: string
      description: |-
        * `attended` - attended
        * `noShow` - noShow
    Booking:
      type: object
      description: The fields of a deleted student, résumé or recruiter are null.
      properties:
        id:
          type: string
          format: uuid
        slotId:
          type: string
          format: uuid
        studentId:
          type: string
          format: uuid
          nullable: true
        studentName:
          type: string
          nullable: true
        resumeId:
          type: string
          format: uuid
          nullable: true
        resumeFileName:
          type: string
          nullable: true
        state:
          $ref: '#/components/schemas/BookingState'
        createdAt:
          type: string
          format: date-time
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        fairId:
          type: string
          format: uuid
        fairName:
          type: string
        timezone:
          type: string
        utcOffset:
          type: string
          readOnly: true
          description: The offset of timezone at startsAt.
        employerId:
          type: string
          format: uuid
        employerName:
          type: string
        boothCode:
          type: string
        recruiterId:
          type: string
          format: uuid
          nullable: true
        recruiterName:
          type: string
          nullable: true
        startsAt:
          type: string
          format: date-time
        minutes:
          type: integer
      required:
      - boothCode
      - cancelledAt
      - createdAt
      - employerId
      - employerName
      - fairId
      - fairName
      - id
      - minutes
      - recruiterId
      - recruiterName
      - resumeFileName
      - resumeId
      - slotId
      - startsAt
      - state
      - studentId
      - studentName
      - timezone
      - utcOffset
    BookingState:
      enum:
      - booked
      - cancelled
      - attended
      - noShow
      type: string
      description: |-
        * `booked` - Booked
        * `cancelled` - Cancelled
        * `attended` - Attended
        * `noShow` - No Show
    BookingWithEvaluation:
      type: object
      description: The résumé's fields are also null when the caller may not open
        it.
      properties:
        id:
          type: string
          format: uuid
        slotId:
          type: string
          format: uuid
        studentId:
          type: string
          format: uuid
          nullable: true
        studentName:
          type: string
          nullable: true
        resumeId:
          type: string
          format: uuid
          nullable: true
        resumeFileName:
          type: string
          nullable: true
        state:
          $ref: '#/components/schemas/BookingState'
        createdAt:
          type: string
          format: date-time
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        fairId:
          type: string
          format: uuid
        fairName:
          type: string
        timezone:
          type: string
        utcOffset:
          type: string
          readOnly: true
          description: The offset of timezone at startsAt.
        employerId:
          type: string
          format: uuid
        employerName:
          type: string
        boothCode:
          type: string
        recruiterId:
          type: string
          format: uuid
          nullable: true
        recruiterName:
          type: string
          nullable: true
        startsAt:
          type: string
          format: date-time
        minutes:
          type: integer
        evaluation:
          allOf:
          - $ref: '#/components/schemas/Evaluation'
          nullable: true
          description: Present only for recruiters.
      required:
      - boothCode
      - cancelledAt
      - createdAt
      - employerId
      - employerName
      - fairId
      - fairName
      - id
      - minutes
      - recruiterId
      - recruiterName
      - resumeFileName
      - resumeId
      - slotId
      - startsAt
      - state
      - studentId
      - studentName
      - timezone
      - utcOffset
    Booth:
      type: object
      properties:
        boothCode:
          type: string
          maxLength: 60
        x:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        y:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        w:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        h:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        bookingEnabled:
          type: boolean
        employerId:
          type: string
          format: uuid
      required:
      - bookingEnabled
      - boothCode
      - employerId
      - h
      - w
      - x
      - y
    BoothInputRequest:
      type: object
      properties:
        boothCode:
          type: string
          maxLength: 60
        x:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        y:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        w:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        h:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        bookingEnabled:
          type: boolean
        employerId:
          type: string
          format: uuid
      required:
      - employerId
    DetectedColumn:
      type: object
      properties:
        header:
          type: string
        field:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/ImportField'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - field
      - header
    DirectoryEntry:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 10000
        industries:
          type: array
          items:
            type: string
            maxLength: 200
        positionTypes:
          type: array
          items:
            $ref: '#/components/schemas/PositionTypesEnum'
        majors:
          type: array
          items:
            type: string
            maxLength: 200
        jobTitles:
          type: array
          items:
            type: string
            maxLength: 200
        sponsorsVisa:
          type: boolean
        acceptsOptCpt:
          type: boolean
        website:
          type: string
          maxLength: 500
        id:
          type: string
          format: uuid
        logoUrl:
          type: string
          nullable: true
        boothCode:
          type: string
          maxLength: 60
        x:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        y:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        w:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        h:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        bookingEnabled:
          type: boolean
        recruiters:
          type: array
          items:
            $ref: '#/components/schemas/DirectoryRecruiter'
      required:
      - acceptsOptCpt
      - bookingEnabled
      - boothCode
      - description
      - h
      - id
      - industries
      - jobTitles
      - logoUrl
      - majors
      - name
      - positionTypes
      - recruiters
      - sponsorsVisa
      - w
      - website
      - x
      - y
    DirectoryRecruiter:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        title:
          type: string
      required:
      - displayName
      - id
      - title
    Employer:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 10000
        industries:
          type: array
          items:
            type: string
            maxLength: 200
        positionTypes:
          type: array
          items:
            $ref: '#/components/schemas/PositionTypesEnum'
        majors:
          type: array
          items:
            type: string
            maxLength: 200
        jobTitles:
          type: array
          items:
            type: string
            maxLength: 200
        sponsorsVisa:
          type: boolean
        acceptsOptCpt:
          type: boolean
        website:
          type: string
          maxLength: 500
        id:
          type: string
          format: uuid
        logoUrl:
          type: string
          nullable: true
      required:
      - acceptsOptCpt
      - description
      - id
      - industries
      - jobTitles
      - logoUrl
      - majors
      - name
      - positionTypes
      - sponsorsVisa
      - website
    EmployerImportRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: A CSV, TSV or XLSX file.
        dryRun:
          type: boolean
          default: false
        dayLabel:
          type: string
          description: One of `dayLabels`. Without it, all days.
        skipInvalidRows:
          type: boolean
          default: false
        columnMapping:
          type: string
          minLength: 1
          description: A JSON object from a header of `detectedColumns` to an ImportField
            or null.
      required:
      - file
    EmployerWithoutSlots:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        boothCode:
          type: string
      required:
      - boothCode
      - id
      - name
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/FieldError'
      required:
      - code
      - message
    Evaluation:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        text:
          type: string
          maxLength: 2000
      required:
      - rating
      - text
    EvaluationInputRequest:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        text:
          type: string
          maxLength: 2000
        expectedEvaluation:
          allOf:
          - $ref: '#/components/schemas/EvaluationRequest'
          description: The version that the caller edited; a null rating and an empty
            text for none. If another version is stored, the answer is 409 evaluation_changed.
      required:
      - rating
      - text
    EvaluationRequest:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        text:
          type: string
          maxLength: 2000
      required:
      - rating
      - text
    Fair:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        schoolId:
          type: string
          format: uuid
        schoolName:
          type: string
        name:
          type: string
          readOnly: true
        venue:
          type: string
          readOnly: true
        startsAt:
          type: string
          format: date-time
          readOnly: true
        endsAt:
          type: string
          format: date-time
          readOnly: true
        timezone:
          type: string
          readOnly: true
        timezoneAbbreviation:
          type: string
          readOnly: true
        utcOffset:
          type: string
          readOnly: true
          description: The offset at startsAt, for a client whose zone database lacks
            timezone.
        bookingEnabled:
          type: boolean
          readOnly: true
        floorPlanUrl:
          type: string
          nullable: true
        planWidth:
          type: integer
          readOnly: true
          nullable: true
        planHeight:
          type: integer
          readOnly: true
          nullable: true
        employerCount:
          type: integer
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - bookingEnabled
      - employerCount
      - endsAt
      - floorPlanUrl
      - id
      - name
      - planHeight
      - planWidth
      - schoolId
      - schoolName
      - startsAt
      - timezone
      - timezoneAbbreviation
      - updatedAt
      - utcOffset
      - venue
    FairCreationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: 'Makes a retry safe: a repeated id updates that fair.'
        name:
          type: string
          minLength: 1
          maxLength: 200
        venue:
          type: string
          minLength: 1
          maxLength: 200
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timezone:
          type: string
          minLength: 1
        bookingEnabled:
          type: boolean
      required:
      - endsAt
      - name
      - startsAt
      - timezone
      - venue
    FairReport:
      type: object
      properties:
        employerCount:
          type: integer
        slotCount:
          type: integer
        slotCapacity:
          type: integer
          description: The sum of the slots' `capacity`.
        bookedCount:
          type: integer
          description: The sum of the slots' `bookedCount`.
        bookingCount:
          type: integer
          description: Bookings that are not cancelled.
        attendedCount:
          type: integer
        noShowCount:
          type: integer
        bookingsByHour:
          type: array
          items:
            $ref: '#/components/schemas/HourlyBookings'
        employersWithoutSlots:
          type: array
          items:
            $ref: '#/components/schemas/EmployerWithoutSlots'
          description: Employers whose own `bookingEnabled` is true and who have no
            slot.
        linkedStudentCount:
          type: integer
      required:
      - attendedCount
      - bookedCount
      - bookingCount
      - bookingsByHour
      - employerCount
      - employersWithoutSlots
      - linkedStudentCount
      - noShowCount
      - slotCapacity
      - slotCount
    Favorite:
      type: object
      properties:
        fairId:
          type: string
          format: uuid
        employerId:
          type: string
          format: uuid
        deleted:
          type: boolean
        updatedAt:
          type: string
          format: date-time
        employerName:
          type: string
        visitOrder:
          type: integer
          nullable: true
      required:
      - deleted
      - employerId
      - employerName
      - fairId
      - updatedAt
      - visitOrder
    FavoriteInputRequest:
      type: object
      properties:
        fairId:
          type: string
          format: uuid
        employerId:
          type: string
          format: uuid
        deleted:
          type: boolean
          default: false
        updatedAt:
          type: string
          format: date-time
        visitOrder:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
      required:
      - employerId
      - fairId
      - updatedAt
    FavoriteSyncResult:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/Favorite'
        rejectedRecords:
          type: array
          items:
            $ref: '#/components/schemas/RejectedRecord'
      required:
      - records
      - rejectedRecords
    FieldError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    HourlyBookings:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
          description: A full hour in the fair's time zone.
        bookingCount:
          type: integer
      required:
      - bookingCount
      - startsAt
    ImageUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    ImportError:
      type: object
      properties:
        row:
          type: integer
          nullable: true
          description: The spreadsheet's row number.
        column:
          type: string
          nullable: true
          description: A header of `detectedColumns`.
        value:
          type: string
          nullable: true
          description: The cell's text, or without `column` usually the employer.
        message:
          type: string
        code:
          $ref: '#/components/schemas/ImportErrorCode'
      required:
      - code
      - column
      - message
      - row
      - value
    ImportErrorCode:
      enum:
      - invalid_quoting
      - missing_name_column
      - duplicate_field
      - private_column
      - no_rows
      - unknown_day
      - missing_name
      - extra_cells
      - too_long
      - too_many_values
      - invalid_number
      - ambiguous_number
      - number_out_of_range
      - unknown_status
      - ambiguous_employer
      type: string
      description: |-
        * `invalid_quoting` - Invalid Quoting
        * `missing_name_column` - Missing Name Column
        * `duplicate_field` - Duplicate Field
        * `private_column` - Private Column
        * `no_rows` - No Rows
        * `unknown_day` - Unknown Day
        * `missing_name` - Missing Name
        * `extra_cells` - Extra Cells
        * `too_long` - Too Long
        * `too_many_values` - Too Many Values
        * `invalid_number` - Invalid Number
        * `ambiguous_number` - Ambiguous Number
        * `number_out_of_range` - Number Out Of Range
        * `unknown_status` - Unknown Status
        * `ambiguous_employer` - Ambiguous Employer
    ImportField:
      enum:
      - name
      - division
      - boothCode
      - description
      - industries
      - positionTypes
      - employmentTypes
      - jobTitles
      - majors
      - allMajors
      - sponsorsVisa
      - acceptsOptCpt
      - website
      - x
      - y
      - w
      - h
      - day
      - status
      - approved
      - cancelled
      type: string
      description: |-
        * `name` - Name
        * `division` - Division
        * `boothCode` - Booth Code
        * `description` - Description
        * `industries` - Industries
        * `positionTypes` - Position Types
        * `employmentTypes` - Employment Types
        * `jobTitles` - Job Titles
        * `majors` - Majors
        * `allMajors` - All Majors
        * `sponsorsVisa` - Sponsors Visa
        * `acceptsOptCpt` - Accepts Opt Cpt
        * `website` - Website
        * `x` - X
        * `y` - Y
        * `w` - Width
        * `h` - Height
        * `day` - Day
        * `status` - Status
        * `approved` - Approved
        * `cancelled` - Cancelled
    ImportReport:
      type: object
      properties:
        applied:
          type: boolean
          description: False for a dry run, or if errors stopped it.
        rowCount:
          type: integer
          description: Rows with a value below the header.
        createdCount:
          type: integer
          description: Employers that are new to this fair.
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        skippedCount:
          type: integer
          description: Rows left out. It includes `invalidCount` only with `skipInvalidRows`.
        invalidCount:
          type: integer
          description: Rows with an error.
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/ImportWarning'
        detectedColumns:
          type: array
          items:
            $ref: '#/components/schemas/DetectedColumn'
        dayLabels:
          type: array
          items:
            type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportError'
      required:
      - applied
      - createdCount
      - dayLabels
      - detectedColumns
      - errors
      - invalidCount
      - rowCount
      - skippedCount
      - unchangedCount
      - updatedCount
      - warnings
    ImportWarning:
      type: object
      properties:
        row:
          type: integer
          nullable: true
          description: The spreadsheet's row number.
        column:
          type: string
          nullable: true
          description: A header of `detectedColumns`.
        value:
          type: string
          nullable: true
          description: The cell's text, or without `column` usually the employer.
        message:
          type: string
        code:
          $ref: '#/components/schemas/ImportWarningCode'
      required:
      - code
      - column
      - message
      - row
      - value
    ImportWarningCode:
      enum:
      - ignored_sheet
      - totals_row
      - empty_row
      - merged_row
      - withdrawn_employer
      - missing_day
      - missing_booth
      - stale_rectangle
      - incomplete_rectangle
      - rectangle_outside_plan
      - unknown_position_type
      - invalid_boolean
      - invalid_website
      - formula_error
      type: string
      description: |-
        * `ignored_sheet` - Ignored Sheet
        * `totals_row` - Totals Row
        * `empty_row` - Empty Row
        * `merged_row` - Merged Row
        * `withdrawn_employer` - Withdrawn Employer
        * `missing_day` - Missing Day
        * `missing_booth` - Missing Booth
        * `stale_rectangle` - Stale Rectangle
        * `incomplete_rectangle` - Incomplete Rectangle
        * `rectangle_outside_plan` - Rectangle Outside Plan
        * `unknown_position_type` - Unknown Position Type
        * `invalid_boolean` - Invalid Boolean
        * `invalid_website` - Invalid Website
        * `formula_error` - Formula Error
    InvitationRequest:
      type: object
      description: '`{employerId}` invites a recruiter, and `{role: "counselor"}`
        invites a colleague.'
      properties:
        role:
          $ref: '#/components/schemas/InvitedRole'
        employerId:
          type: string
          format: uuid
    InviteCode:
      type: object
      properties:
        code:
          type: string
          maxLength: 32
        role:
          $ref: '#/components/schemas/InvitedRole'
        employerId:
          type: string
          format: uuid
          nullable: true
        employerName:
          type: string
          nullable: true
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - employerId
      - employerName
      - expiresAt
      - role
    InvitedRole:
      enum:
      - recruiter
      - counselor
      type: string
      description: |-
        * `recruiter` - recruiter
        * `counselor` - counselor
    KindEnum:
      enum:
      - reminder
      - booking_cancelled
      - booth_moved
      - employer_withdrawn
      - fair_cancelled
      - waitlist_opening
      - announcement
      type: string
      description: |-
        * `reminder` - Reminder
        * `booking_cancelled` - Booking Cancelled
        * `booth_moved` - Booth Moved
        * `employer_withdrawn` - Employer Withdrawn
        * `fair_cancelled` - Fair Cancelled
        * `waitlist_opening` - Waitlist Opening
        * `announcement` - Announcement
    MarkNotificationsReadRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          description: 'Absent: all of the caller''s notifications.'
          maxItems: 500
    NewDirectoryEntryRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 10000
        industries:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
        positionTypes:
          type: array
          items:
            $ref: '#/components/schemas/PositionTypesEnum'
        majors:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
        jobTitles:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
        sponsorsVisa:
          type: boolean
        acceptsOptCpt:
          type: boolean
        website:
          type: string
          maxLength: 500
        boothCode:
          type: string
          maxLength: 60
        x:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        y:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        w:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        h:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        bookingEnabled:
          type: boolean
        employerId:
          type: string
          format: uuid
          description: Reuses an employer of the school. Without it, `name` is required.
    Note:
      type: object
      properties:
        fairId:
          type: string
          format: uuid
        employerId:
          type: string
          format: uuid
        deleted:
          type: boolean
        updatedAt:
          type: string
          format: date-time
        employerName:
          type: string
        id:
          type: string
          format: uuid
        text:
          type: string
        followUpDone:
          type: boolean
      required:
      - deleted
      - employerId
      - employerName
      - fairId
      - followUpDone
      - id
      - text
      - updatedAt
    NoteInputRequest:
      type: object
      properties:
        fairId:
          type: string
          format: uuid
        employerId:
          type: string
          format: uuid
        deleted:
          type: boolean
          default: false
        updatedAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 2000
        followUpDone:
          type: boolean
          default: false
      required:
      - employerId
      - fairId
      - id
      - text
      - updatedAt
    NoteSyncResult:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        rejectedRecords:
          type: array
          items:
            $ref: '#/components/schemas/RejectedRecord'
      required:
      - records
      - rejectedRecords
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/KindEnum'
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        fairId:
          type: string
          format: uuid
        employerId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        readAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - body
      - createdAt
      - employerId
      - fairId
      - id
      - kind
      - readAt
      - title
    NullEnum:
      enum:
      - null
    PaginatedBookingWithEvaluationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BookingWithEvaluation'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      - unreadCount
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          format: uri
          nullable: true
        unreadCount:
          type: integer
    PaginatedStudentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Student'
        next:
          type: string
          format: uri
          nullable: true
    PasswordResetConfirmationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 64
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - code
      - email
      - password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedDirectoryEntryInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 10000
        industries:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
        positionTypes:
          type: array
          items:
            $ref: '#/components/schemas/PositionTypesEnum'
        majors:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
        jobTitles:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
        sponsorsVisa:
          type: boolean
        acceptsOptCpt:
          type: boolean
        website:
          type: string
          maxLength: 500
        boothCode:
          type: string
          maxLength: 60
        x:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        y:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        w:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        h:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        bookingEnabled:
          type: boolean
    PatchedFairInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        venue:
          type: string
          minLength: 1
          maxLength: 200
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timezone:
          type: string
          minLength: 1
        bookingEnabled:
          type: boolean
    PatchedProfileRequest:
      type: object
      description: '`schoolId` and `counselorSharingEnabled` are for students, `title`
        is for recruiters.'
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 200
        schoolId:
          type: string
          format: uuid
        counselorSharingEnabled:
          type: boolean
        title:
          type: string
          maxLength: 200
    PositionTypesEnum:
      enum:
      - fulltime
      - internship
      - coop
      - parttime
      type: string
      description: |-
        * `fulltime` - Full Time
        * `internship` - Internship
        * `coop` - Coop
        * `parttime` - Part Time
    PushTokenRequest:
      type: object
      properties:
        pushToken:
          type: string
          nullable: true
          minLength: 1
          maxLength: 255
      required:
      - pushToken
    RecruiterAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
        email:
          type: string
        title:
          type: string
          readOnly: true
        employerId:
          type: string
          format: uuid
        employerName:
          type: string
      required:
      - displayName
      - email
      - employerId
      - employerName
      - id
      - title
    RejectedRecord:
      type: object
      properties:
        index:
          type: integer
          description: The record's index in the request's array.
        code:
          type: string
          description: '`invalid_input`, `unknown_employer` or `id_taken`.'
        message:
          type: string
      required:
      - code
      - index
      - message
    Resume:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
        fileName:
          type: string
          readOnly: true
        sizeBytes:
          type: integer
          readOnly: true
        uploadedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - fileName
      - id
      - sizeBytes
      - uploadedAt
      - userId
    ResumeAccess:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          nullable: true
          description: Null after the reader's account is deleted.
        role:
          $ref: '#/components/schemas/Role'
        organizationName:
          type: string
          readOnly: true
        openedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - displayName
      - id
      - openedAt
      - organizationName
      - role
    ResumeAccessSummary:
      type: object
      properties:
        readers:
          type: array
          items:
            $ref: '#/components/schemas/ResumeReader'
          description: Who can open the résumé now.
        history:
          type: array
          items:
            $ref: '#/components/schemas/ResumeAccess'
          description: Who opened it, latest first.
      required:
      - history
      - readers
    ResumeReader:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          maxLength: 200
        role:
          $ref: '#/components/schemas/Role'
        organizationName:
          type: string
          description: The name of the user's school or, for a recruiter, employer.
          readOnly: true
      required:
      - displayName
      - id
      - organizationName
      - role
    ResumeUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        fileName:
          type: string
      required:
      - file
    Role:
      enum:
      - student
      - recruiter
      - counselor
      type: string
      description: |-
        * `student` - Student
        * `recruiter` - Recruiter
        * `counselor` - Counselor
    School:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 200
      required:
      - id
      - name
    SectionEnum:
      enum:
      - appearance
      - speech
      - approach
      type: string
      description: |-
        * `appearance` - Appearance
        * `speech` - Speech
        * `approach` - Approach
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    SignUpRequest:
      type: object
      description: A student needs `schoolId`, the other roles `inviteCode`. Only
        a recruiter has a `title`.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        displayName:
          type: string
          minLength: 1
          maxLength: 200
        role:
          $ref: '#/components/schemas/Role'
        schoolId:
          type: string
          format: uuid
          nullable: true
        inviteCode:
          type: string
          maxLength: 64
        title:
          type: string
          maxLength: 200
      required:
      - displayName
      - email
      - password
      - role
    Slot:
      type: object
      description: The recruiter's fields are null for a past slot whose recruiter
        account was deleted.
      properties:
        id:
          type: string
          format: uuid
        fairId:
          type: string
          format: uuid
        employerId:
          type: string
          format: uuid
        recruiterId:
          type: string
          format: uuid
          nullable: true
        recruiterName:
          type: string
          nullable: true
        recruiterTitle:
          type: string
          nullable: true
        startsAt:
          type: string
          format: date-time
        minutes:
          type: integer
        capacity:
          type: integer
        bookedCount:
          type: integer
      required:
      - bookedCount
      - capacity
      - employerId
      - fairId
      - id
      - minutes
      - recruiterId
      - recruiterName
      - recruiterTitle
      - startsAt
    SlotChoiceRequest:
      type: object
      properties:
        slotId:
          type: string
          format: uuid
      required:
      - slotId
    SlotSeriesRequest:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        minutes:
          type: integer
          maximum: 30
          minimum: 5
        slotCount:
          type: integer
          maximum: 100
          minimum: 1
        capacity:
          type: integer
          maximum: 3
          minimum: 1
        gapMinutes:
          type: integer
          maximum: 1440
          minimum: 0
          default: 0
        recruiterId:
          type: string
          format: uuid
          description: Defaults to the caller.
      required:
      - capacity
      - minutes
      - slotCount
      - startsAt
    Student:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          maxLength: 200
        email:
          type: string
          format: email
          maxLength: 254
        resume:
          allOf:
          - $ref: '#/components/schemas/Resume'
          nullable: true
        bookingCount:
          type: integer
          description: At all fairs, without cancelled bookings.
      required:
      - bookingCount
      - displayName
      - email
      - id
      - resume
    TipArticle:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        section:
          $ref: '#/components/schemas/SectionEnum'
        title:
          type: string
          maxLength: 200
        body:
          type: string
          description: Blocks separated by blank lines. A block that starts with `##
            ` is a heading, with `- ` a bullet, and with `> ` an example to say aloud;
            any other is a paragraph.
        order:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - body
      - id
      - order
      - section
      - title
    User:
      type: object
      description: The fields of another role are null.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        displayName:
          type: string
          readOnly: true
        schoolId:
          type: string
          format: uuid
          nullable: true
        schoolName:
          type: string
          nullable: true
        counselorSharingEnabled:
          type: boolean
          nullable: true
          readOnly: true
        employerId:
          type: string
          format: uuid
          nullable: true
        employerName:
          type: string
          nullable: true
        recruiterId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          nullable: true
        resume:
          allOf:
          - $ref: '#/components/schemas/Resume'
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - counselorSharingEnabled
      - createdAt
      - displayName
      - email
      - employerId
      - employerName
      - id
      - recruiterId
      - resume
      - role
      - schoolId
      - schoolName
      - title
    WaitlistEntry:
      type: object
      properties:
        employerId:
          type: string
          format: uuid
      required:
      - employerId
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
