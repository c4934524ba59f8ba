import { LARGE_PHONE_GIGABYTES } from "@/utils";

import { hosted, pins, type CatalogueModel } from "./catalogue-model";

export const TEXT_MODELS: CatalogueModel[] = [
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
    id: "mmarco",
    job: "relevance",
    family: "cross-encoder",
    title: "mMARCO MiniLM",
    licence: "Apache-2.0",
    roles: { model: "model.gguf" },
    downloads: hosted(
      "cross-encoder/mmarco-mMiniLMv2-L12-H384-v1",
      "1427fd652930e4ba29e8149678df786c240d8825",
      [
        [
          "model.safetensors",
          470_592_698,
          "5daeca2481a76b5976a2bdc32f0a78532b6716da4f8cd3ff59460ef8d2f359b4",
        ],
        [
          "config.json",
          891,
          "cc2cfe51aa3fd759d21d21acf5dfd6994aa67a3c9210636d22e143699d336c77",
        ],
        [
          "tokenizer.json",
          17_082_660,
          "62c24cdc13d4c9952d63718d6c9fa4c287974249e16b7ade6d5a85e7bbb75626",
        ],
      ],
    ),
    prepared: {
      load: () => require("../gguf/bert").prepareCrossEncoder,
      outputs: pins([
        "model.gguf",
        132_582_336,
        "012bb012ffb7150027faaf9fdf0e5c5c31f03d3f62285ad36c6227fd76abd458",
      ]),
    },
  },
  {
    id: "qwen3.5",
    job: "writer",
    family: "qwen3.5",
    title: "Qwen3.5 2B",
    licence: "Apache-2.0",
    needsGigabytes: LARGE_PHONE_GIGABYTES,
    nextInLine: "granite",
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
    id: "granite",
    job: "writer",
    family: "chat",
    title: "Granite 3.3 2B",
    licence: "Apache-2.0",
    needsGigabytes: LARGE_PHONE_GIGABYTES,
    needsComputer: true,
    nextInLine: "hy-mt2",
    roles: { model: "model.gguf" },
    downloads: hosted(
      "ibm-granite/granite-3.3-2b-instruct",
      "707f574c62054322f6b5b04b6d075f0a8f05e0f0",
      [
        [
          "model-00001-of-00002.safetensors",
          4_999_999_840,
          "12880d33c0ad4726af5cf8c07406905f9b496253c58ee46f52be8bde8ccf2254",
        ],
        [
          "model-00002-of-00002.safetensors",
          67_121_712,
          "a8757c5bf7627933e7fddbd9bab0533491b4dc0962820e0617f356ca1a379ffa",
        ],
        [
          "tokenizer.json",
          3_476_578,
          "91168e938f05796aa6dcca7e485e4b30ab52785320c7a6391ecef86e6c84681e",
        ],
        [
          "tokenizer_config.json",
          9_930,
          "f65a6a5a911424c85f157c40cfbdf06e025814c755480ba2e998d7fba1178664",
        ],
        [
          "config.json",
          787,
          "9202d328d8368958aab7dad89a8e6aa35c250b3a2eedd2d8850ee0bcceca65f6",
        ],
      ],
    ),
    prepared: {
      load: () => require("../gguf/llama").prepareGranite,
      outputs: pins([
        "model.gguf",
        1_477_771_168,
        "d48db3a3fbdd1b7cd6aebb28a92befd1a8a0ed5dbe108ea509b8af1e705b3cc4",
      ]),
    },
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
];
