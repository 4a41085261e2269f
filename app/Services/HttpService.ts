export interface HttpService {
  /** Address of the Echotop server, without a trailing slash. */
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
}
