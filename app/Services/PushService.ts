/** Has no native adapter: Echotop sends no notifications and has no push vendor. */
export interface PushService {
  schedule: (id: string, at: Date, text: string) => Promise<void>;
  cancel: (id: string) => Promise<void>;
}
