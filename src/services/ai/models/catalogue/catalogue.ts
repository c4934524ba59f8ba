import {
  hosted,
  pins,
  type CatalogueModel,
  type ModelDescription,
  type Pin,
} from "./catalogue-model";

export const WHISPER_SMALL_MODEL: CatalogueModel = {
  id: "whisper-small",
  job: "speech",
  family: "whisper",
  title: "Whisper small",
  licence: "Apache-2.0",
  roles: {
    encoder: "encoder.onnx",
    decoder: "decoder.onnx",
    tokens: "tokens.txt",
  },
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
    load: () => require("../whisper/whisper").prepareWhisper,
    outputs: pins(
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

/** Within a job, in order of preference. */
export const CATALOGUE: CatalogueModel[] = [
  {
    id: "qwen3-asr",
    job: "speech",
    family: "qwen3-asr",
    title: "Qwen3-ASR 0.6B",
    licence: "Apache-2.0",
    needsLargePhone: true,
    nextInLine: "whisper-small",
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
  {
    id: "campplus",
    job: "voices",
    family: "campplus",
    title: "CAM++",
    licence: "Apache-2.0",
    roles: {
      model: "3dspeaker_speech_campplus_sv_zh_en_16k-common_advanced.onnx",
    },
    downloads: hosted(
      "csukuangfj/speaker-embedding-models",
      "0743f301363dec56491a490f6d6cbc9d67f9a3bf",
      [
        [
          "3dspeaker_speech_campplus_sv_zh_en_16k-common_advanced.onnx",
          28_281_164,
          "aa3cfc16963a10586a9393f5035d6d6b57e98d358b347f80c2a30bf4f00ceba2",
        ],
      ],
    ),
  },
  {
    id: "minilm",
    job: "meaning",
    family: "minilm",
    title: "Multilingual MiniLM",
    licence: "Apache-2.0",
    nextInLine: "minilm-source",
    roles: { model: "paraphrase-multilingual-MiniLM-L12-118M-v2-Q8_0.gguf" },
    downloads: hosted(
      "mykor/paraphrase-multilingual-MiniLM-L12-v2.gguf",
      "a964c09982b6e28b13646d5f9860b8a04f4182c4",
      [
        [
          "paraphrase-multilingual-MiniLM-L12-118M-v2-Q8_0.gguf",
          132_438_304,
          "1bcc1fd3f65d1269f8e733218d77ac5a479796fade0e87257606c2c4f2854662",
        ],
      ],
    ),
  },
  {
    id: "minilm-source",
    job: "meaning",
    family: "minilm",
    title: "Multilingual MiniLM (Sentence Transformers)",
    licence: "Apache-2.0",
    roles: { model: "model.gguf" },
    downloads: hosted(
      "sentence-transformers/paraphrase-multilingual-MiniLM-L12-v2",
      "e8f8c211226b894fcb81acc59f3b34ba3efd5f42",
      [
        [
          "model.safetensors",
          470_641_600,
          "eaa086f0ffee582aeb45b36e34cdd1fe2d6de2bef61f8a559a1bbc9bd955917b",
        ],
        [
          "config.json",
          645,
          "6300193cb75e01cf80c96decef7187dfb33094d97cc1490b7ead6ff134476e4e",
        ],
        [
          "tokenizer.json",
          9_081_518,
          "2c3387be76557bd40970cec13153b3bbf80407865484b209e655e5e4729076b8",
        ],
      ],
    ),
    prepared: {
      load: () => require("../gguf/bert").prepareBert,
      outputs: pins([
        "model.gguf",
        132_440_288,
        "d18f8a1de5d3c830392e0ce57b69dba95db29f8089fd6e67a6171c1657908b8f",
      ]),
    },
  },
  {
    id: "qwen3.5",
    job: "writer",
    family: "qwen3.5",
    title: "Qwen3.5 2B",
    licence: "Apache-2.0",
    needsLargePhone: true,
    nextInLine: "hy-mt2",
    roles: { model: "Qwen3.5-2B-Q4_K_M.gguf" },
    downloads: hosted(
      "unsloth/Qwen3.5-2B-GGUF",
      "f6d5376be1edb4d416d56da11e5397a961aca8ae",
      [
        [
          "Qwen3.5-2B-Q4_K_M.gguf",
          1_280_835_840,
          "aaf42c8b7c3cab2bf3d69c355048d4a0ee9973d48f16c731c0520ee914699223",
        ],
      ],
    ),
  },
  {
    id: "hy-mt2",
    job: "translator",
    family: "hy-mt2",
    title: "Hy-MT2 1.8B",
    licence: "Apache-2.0",
    roles: { model: "Hy-MT2-1.8B-Q4_K_M.gguf" },
    downloads: hosted(
      "tencent/Hy-MT2-1.8B-GGUF",
      "a0c709d9fac510f2c807aa3af52872340dc37a4a",
      [
        [
          "Hy-MT2-1.8B-Q4_K_M.gguf",
          1_133_080_448,
          "dc5f44fcf1fa496ee7ad725982c0c8c553a4de00259b53af84c4b89fb0c06699",
        ],
      ],
    ),
  },
  {
    id: "ppocr",
    job: "photo",
    family: "ppocr",
    title: "PP-OCRv5",
    licence: "Apache-2.0",
    roles: {
      detector: "detector-inference.onnx",
      reader: "reader-inference.onnx",
      dictionary: "reader-inference.yml",
      koreanReader: "korean-inference.onnx",
      koreanDictionary: "korean-inference.yml",
    },
    downloads: [
      ...hosted(
        "PaddlePaddle/PP-OCRv5_mobile_det_onnx",
        "e6f4fa85f00e168c862bc462aebca69eef9b3d3d",
        [
          [
            "inference.onnx",
            4_826_518,
            "a431985659dc921974177a95adcfbb90fd9e51989a5e04d70d0b75f597b6e61d",
          ],
        ],
        "detector-",
      ),
      ...hosted(
        "PaddlePaddle/PP-OCRv5_mobile_rec_onnx",
        "ed152b8b495f84de93cda5709d768548a9127622",
        [
          [
            "inference.onnx",
            16_534_782,
            "da72dc72ca4dc220df0dfde68c1dedc31c58d3e76a25871122e5056227d50092",
          ],
          [
            "inference.yml",
            148_345,
            "5dfeb2777f6d0db8177d8128a8acfcf6e6276dc4ac73ea3bf0dc06d6a5e85d8e",
          ],
        ],
        "reader-",
      ),
      ...hosted(
        "PaddlePaddle/korean_PP-OCRv5_mobile_rec_onnx",
        "5c6f574b8e2230adf4287b33e736d71b9fabd28e",
        [
          [
            "inference.onnx",
            13_418_787,
            "92f0b7785e64fc9090106a241cf4c1eb97472824558272751b88a2a4476d3a08",
          ],
          [
            "inference.yml",
            96_039,
            "f757fa1c40e99edcf27e9cce879b93eb2a51fa46f5ef39095689b8c37dd75998",
          ],
        ],
        "korean-",
      ),
    ],
  },
];

/** It ships inside the app, so that it is never missing. */
export const SPEECH_DETECTOR: ModelDescription & { file: Pin } = {
  id: "silero",
  job: "detector",
  family: "silero",
  title: "Silero VAD",
  roles: { model: "silero_vad.onnx" },
  file: {
    name: "silero_vad.onnx",
    bytes: 2_327_524,
    sha256: "1a153a22f4509e292a94e67d6f9b85e8deb25b4988682b7e174c65279d8788e3",
  },
};
