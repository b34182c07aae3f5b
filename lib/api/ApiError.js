/** A failed request. `status` is 0 when no answer came. */
export class ApiError extends Error {
  constructor({ response, code, message }) {
    const body = response?.data;
    super(body?.message ?? message);
    this.name = 'ApiError';
    this.status = response?.status ?? 0;
    this.code = response ? body?.code : noAnswerCode(code);
    this.fields = body?.fields;
    this.body = body;
  }

  /** Whether the same request may succeed if sent again. */
  get isTemporary() {
    return this.status === 0 || this.status >= 500;
  }
}

function noAnswerCode(axiosCode) {
  if (axiosCode === 'ERR_CANCELED') return 'cancelled';
  return axiosCode === 'ECONNABORTED' ? 'timeout' : 'network';
}
