import { CATALOGUE } from "@/services/ai/models/catalogue/catalogue";
import {
  hosted,
  pins,
  type CatalogueModel,
} from "@/services/ai/models/catalogue/catalogue-model";
import { whisperPreparation } from "@/services/ai/models/whisper/whisper";
import { WHISPER_SMALL_MODEL } from "@/services/ai/models/catalogue/speech-models";
import { Q8_0 } from "@/services/ai/models/gguf/encodings";
import { llamaPreparation } from "@/services/ai/models/gguf/llama";

/** The users' models, and two that are quick to run but too weak to offer. */
export const TEST_CATALOGUE: CatalogueModel[] = [
  ...CATALOGUE,
  {
    ...WHISPER_SMALL_MODEL,
    id: "whisper-base",
    title: "Whisper base",
    downloads: hosted(
      "openai/whisper-base",
      "e37978b90ca9030d5170a5c07aadb050351a65bb",
      [
        [
          "model.safetensors",
          290_403_936,
          "07cadb9f25677c8d50df603e66a98fbd842cce45047139baeb16e6219a1e807b",
        ],
        [
          "config.json",
          1_983,
          "a153c53883a6799b6f056b4a8d1a515c9926d03994682ba88a7616618d7da0c1",
        ],
        [
          "generation_config.json",
          3_807,
          "444b3f636d2fff89dd9ecf549e2a085b61f7ff0fa0246d4628bac6a3b8cc9ba4",
        ],
        [
          "vocab.json",
          835_550,
          "8f680bba319e01a653d2e8a5dbc17a9157179e0576e6ce74ce0c06356c6e24f9",
        ],
      ],
    ),
    prepared: {
      load: () => whisperPreparation([1032, 1372, 1445, 1460]),
      outputs: pins([
        "whisper.onnx",
        134_625_932,
        "25db7f4979840b2320faa08b323c8ed4106335206b0d6cf0659091bdd14af890",
      ]),
    },
  },
  {
    id: "smollm2",
    job: "writer",
    family: "chat",
    title: "SmolLM2 135M",
    licence: "Apache-2.0",
    roles: { model: "model.gguf" },
    downloads: hosted(
      "HuggingFaceTB/SmolLM2-135M-Instruct",
      "12fd25f77366fa6b3b4b768ec3050bf629380bac",
      [
        [
          "model.safetensors",
          269_060_552,
          "5af571cbf074e6d21a03528d2330792e532ca608f24ac70a143f6b369968ab8c",
        ],
        [
          "config.json",
          861,
          "8eb740e8bbe4cff95ea7b4588d17a2432deb16e8075bc5828ff7ba9be94d982a",
        ],
        [
          "tokenizer.json",
          2_104_556,
          "9ca9acddb6525a194ec8ac7a87f24fbba7232a9a15ffa1af0c1224fcd888e47c",
        ],
        [
          "tokenizer_config.json",
          3_764,
          "4ec77d44f62efeb38d7e044a1db318f6a939438425312dfa333b8382dbad98df",
        ],
      ],
    ),
    prepared: {
      load: () =>
        llamaPreparation({
          weightFiles: ["model.safetensors"],
          preTokenizer: "smollm",
          matrices: Q8_0,
        }),
      outputs: pins([
        "model.gguf",
        144_810_528,
        "c4acddd3cbd6b6f0b6a41f39501336b22a0e3968fb686914614c80a9527ac626",
      ]),
    },
  },
];
