/** A failed request. `status` is undefined when no response arrived. */
export default class ApiError extends Error {
  constructor({ status, code, message, fields, isAborted = false }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code ?? getDefaultCode(status);
    this.fields = fields;
    this.isAborted = isAborted;
  }

  get isNetworkError() {
    return this.status === undefined;
  }

  get isRetryable() {
    return this.isNetworkError || this.status >= 500;
  }
}

// A proxy's error page and a failed file download carry a status but no error code.
const CODES_BY_STATUS = { 401: 'invalid_token', 404: 'not_found', 413: 'body_too_large' };

function getDefaultCode(status) {
  if (status === undefined) return 'network_error';
  return CODES_BY_STATUS[status] ?? 'server_error';
}
