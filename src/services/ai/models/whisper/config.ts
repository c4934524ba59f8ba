/** Whisper's config.json and generation_config.json, as far as we read them. */
export interface WhisperConfig {
  d_model: number;
  num_mel_bins: number;
  vocab_size: number;
  encoder_layers: number;
  decoder_layers: number;
  decoder_attention_heads: number;
  max_target_positions: number;
  decoder_start_token_id: number;
  eos_token_id: number;
  lang_to_id: Record<string, number>;
  task_to_id: { transcribe: number; translate: number };
  no_timestamps_token_id: number;
  /** The cross-attention heads that look at the sound being written, each as its layer and its head. */
  alignment_heads: [number, number][];
}
