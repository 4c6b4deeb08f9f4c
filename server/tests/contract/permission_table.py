"""Who may call each endpoint on the records of `student`, `recruiter` and `counselor`."""

CALLERS = [
    "guest",
    "student",
    "other_student",
    "recruiter",
    "other_employer_recruiter",
    "other_school_recruiter",
    "counselor",
    "other_counselor",
]

# One column per caller, in the order above. "ok" is any status except 401, 403, 404 and 5xx.
TABLE = """
GET    /health                                            ok  ok  ok  ok  ok  ok  ok  ok
GET    /schools                                           ok  ok  ok  ok  ok  ok  ok  ok
GET    /tips                                              ok  ok  ok  ok  ok  ok  ok  ok
GET    /images/{image_id}.webp                            ok  ok  ok  ok  ok  ok  ok  ok
GET    /fairs                                             ok  ok  ok  ok  ok  ok  ok  ok
GET    /fairs/{fair_id}                                   ok  ok  ok  ok  ok  ok  ok  ok
GET    /fairs/{fair_id}/employers                         ok  ok  ok  ok  ok  ok  ok  ok
GET    /fairs/{fair_id}/slots                             ok  ok  ok  ok  ok  ok  ok  ok
GET    /fairs/{fair_id}/announcements                     ok  ok  ok  ok  ok  ok  ok  ok
POST   /auth/signup                                       ok  ok  ok  ok  ok  ok  ok  ok
POST   /auth/signin                                       ok  ok  ok  ok  ok  ok  ok  ok
POST   /auth/password-reset                               ok  ok  ok  ok  ok  ok  ok  ok
POST   /auth/password-reset/confirm                       ok  ok  ok  ok  ok  ok  ok  ok

POST   /auth/signout                                      401 ok  ok  ok  ok  ok  ok  ok
GET    /me                                                401 ok  ok  ok  ok  ok  ok  ok
PATCH  /me                                                401 ok  ok  ok  ok  ok  ok  ok
DELETE /me                                                401 ok  ok  ok  ok  ok  ok  ok
PUT    /me/push-token                                     401 ok  ok  ok  ok  ok  ok  ok
GET    /me/notifications                                  401 ok  ok  ok  ok  ok  ok  ok
POST   /me/notifications/read                             401 ok  ok  ok  ok  ok  ok  ok
GET    /bookings                                          401 ok  ok  ok  ok  ok  ok  ok
GET    /resumes/{resume_id}/file                          401 ok  404 ok  404 404 ok  404

POST   /me/resume                                         401 ok  ok  403 403 403 403 403
DELETE /me/resume                                         401 ok  ok  403 403 403 403 403
GET    /me/resume/access                                  401 ok  ok  403 403 403 403 403
PUT    /favorites                                         401 ok  ok  403 403 403 403 403
PUT    /notes                                             401 ok  ok  403 403 403 403 403
POST   /bookings                                          401 ok  ok  403 403 403 403 403
POST   /bookings/{booking_id}/reschedule                  401 ok  404 403 403 403 403 403
POST   /bookings/{booking_id}/cancel                      401 ok  404 ok  404 404 403 403
GET    /fairs/{fair_id}/calendar.ics                      401 ok  ok  403 403 403 403 403
GET    /fairs/{fair_id}/waitlist                          401 ok  ok  403 403 403 403 403
PUT    /fairs/{fair_id}/employers/{employer_id}/waitlist  401 ok  ok  403 403 403 403 403
DELETE /fairs/{fair_id}/employers/{employer_id}/waitlist  401 ok  ok  403 403 403 403 403

POST   /fairs/{fair_id}/slots                             401 403 403 ok  ok  404 403 403
DELETE /slots/{slot_id}                                   401 403 403 ok  404 404 403 403
PUT    /fairs/{fair_id}/presence                          401 403 403 ok  ok  404 403 403
DELETE /fairs/{fair_id}/presence                          401 403 403 ok  ok  404 403 403
POST   /bookings/{booking_id}/attendance                  401 403 403 ok  404 404 403 403
PUT    /bookings/{booking_id}/evaluation                  401 403 403 ok  404 404 403 403
GET    /fairs/{fair_id}/resumes.zip                       401 403 403 ok  ok  404 403 403
GET    /fairs/{fair_id}/bookings.csv                      401 403 403 ok  ok  404 ok  404
GET    /recruiters                                        401 403 403 ok  ok  ok  ok  ok

POST   /fairs                                             401 403 403 403 403 403 ok  ok
PATCH  /fairs/{fair_id}                                   401 403 403 403 403 403 ok  404
DELETE /fairs/{fair_id}                                   401 403 403 403 403 403 ok  404
PUT    /fairs/{fair_id}/floor-plan                        401 403 403 403 403 403 ok  404
PUT    /fairs/{fair_id}/booths                            401 403 403 403 403 403 ok  404
POST   /fairs/{fair_id}/employers                         401 403 403 403 403 403 ok  404
PATCH  /fairs/{fair_id}/employers/{employer_id}           401 403 403 403 403 403 ok  404
DELETE /fairs/{fair_id}/employers/{employer_id}           401 403 403 403 403 403 ok  404
POST   /fairs/{fair_id}/employers/import                  401 403 403 403 403 403 ok  404
POST   /fairs/{fair_id}/announcements                     401 403 403 403 403 403 ok  404
GET    /fairs/{fair_id}/report                            401 403 403 403 403 403 ok  404
GET    /employers                                         401 403 403 403 403 403 ok  ok
GET    /employers/import-template.csv                     401 403 403 403 403 403 ok  ok
PUT    /employers/{employer_id}/logo                      401 403 403 403 403 403 ok  404
GET    /invite-codes                                      401 403 403 403 403 403 ok  ok
POST   /invite-codes                                      401 403 403 403 403 403 ok  ok
DELETE /invite-codes/{code}                               401 403 403 403 403 403 ok  404
DELETE /recruiters/{recruiter_id}                         401 403 403 403 403 403 ok  404
GET    /students                                          401 403 403 403 403 403 ok  ok
"""

EXPECTED_ACCESS = {
    (method, path): dict(zip(CALLERS, access_results, strict=True))
    for method, path, *access_results in (line.split() for line in TABLE.splitlines() if line)
}
