export interface NetworkState {
  /** Resolves to the phone's IPv4 address on Wi-Fi, or null on cellular or without a network. */
  getWifiAddress(): Promise<string | null>;
  onChange(handler: () => void): () => void;
}
