import { hosted, pins, type CatalogueModel } from "./catalogue-model";

export const WHISPER_SMALL_MODEL: CatalogueModel = {
  id: "whisper-small",
  job: "speech",
  family: "whisper",
  title: "Whisper small",
  licence: "Apache-2.0",
  roles: { graph: "whisper.onnx" },
  downloads: hosted(
    "openai/whisper-small",
    "973afd24965f72e36ca33b3055d56a652f456b4d",
    [
      [
        "model.safetensors",
        966_995_080,
        "1d7734884874f1a1513ed9aa760a4f8e97aaa02fd6d93a3a85d27b2ae9ca596b",
      ],
      [
        "config.json",
        1_967,
        "e6a2b489da1b5aed65a8eb8d1e7466fa867ad5643a8bc138ba708bd56b2875c4",
      ],
      [
        "generation_config.json",
        3_868,
        "71565b8ef50d0bf7a1193ed4bbed195b94e70c18894d81bba2f1233dcec3ab53",
      ],
      [
        "vocab.json",
        835_550,
        "8f680bba319e01a653d2e8a5dbc17a9157179e0576e6ce74ce0c06356c6e24f9",
      ],
    ],
  ),
  prepared: {
    load: () =>
      require("../whisper/whisper").whisperPreparation([
        1077, 1235, 1386, 1473,
      ]),
    outputs: pins([
      "whisper.onnx",
      336_052_116,
      "dbf4f4c1e396548225688ae25413358aee4457245798c04e264caec80d3ee7fe",
    ]),
    formerOutputs: pins(
      [
        "encoder.onnx",
        112_433_729,
        "bd2a7519b06bd82cc2c940d2e0951b72f4627b84391178af5092d1c47dc43f7f",
      ],
      [
        "decoder.onnx",
        221_199_420,
        "f688f2185d35bdfd91106fbfb09564c15668db09fec7229c755df9a1d67d24ee",
      ],
      [
        "tokens.txt",
        1_224_290,
        "70fb3fbbe072cb80c3dd9026a37a1d5d4f4dbe078ffd2dd8e959c7e6d41eeea0",
      ],
    ),
  },
};

/** Whisper is the one that is suggested. Whoever has Qwen3-ASR chose it, so it comes first. */
export const SPEECH_MODELS: CatalogueModel[] = [
  {
    id: "qwen3-asr",
    job: "speech",
    family: "qwen3-asr",
    title: "Qwen3-ASR 0.6B",
    licence: "Apache-2.0",
    needsGigabytes: 8,
    isOptional: true,
    roles: {
      convFrontend: "conv_frontend.onnx",
      encoder: "encoder.int8.onnx",
      decoder: "decoder.int8.onnx",
      tokenizer: "tokenizer",
    },
    downloads: hosted(
      "csukuangfj2/sherpa-onnx-qwen3-asr-0.6B-int8-2026-03-25",
      "68818b2313fe77bd06f6a7c5068ff3ef59d02b8a",
      [
        [
          "conv_frontend.onnx",
          44_148_281,
          "d22dc4423e0940e49884e903d2ea2f7e5567c14fc1aed97e4e26d6b8f208ef9e",
        ],
        [
          "encoder.int8.onnx",
          182_491_662,
          "60748d3e6744a57c9c91e1b17424a6c2990567e8adceb0783940c03ed98fa9d9",
        ],
        [
          "decoder.int8.onnx",
          755_914_231,
          "4f6885be5959ae26af3089d38ee7972c5fafbeeb1cf8d5e76eab6d8b61ca5771",
        ],
        [
          "tokenizer/merges.txt",
          1_671_853,
          "8831e4f1a044471340f7c0a83d7bd71306a5b867e95fd870f74d0c5308a904d5",
        ],
        [
          "tokenizer/tokenizer_config.json",
          12_487,
          "4942d005604266809309cabc9f4e9cb89ce855d59b14681fdc0e1cc62ea26c4c",
        ],
        [
          "tokenizer/vocab.json",
          2_776_833,
          "ca10d7e9fb3ed18575dd1e277a2579c16d108e32f27439684afa0e10b1440910",
        ],
      ],
    ),
  },
  WHISPER_SMALL_MODEL,
];
