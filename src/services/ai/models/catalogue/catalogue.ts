import {
  hosted,
  type CatalogueModel,
  type ModelDescription,
  type Pin,
} from "./catalogue-model";
import { SPEECH_MODELS } from "./speech-models";
import { TEXT_MODELS } from "./text-models";

/** Within a job, in order of preference. */
export const CATALOGUE: CatalogueModel[] = [
  ...SPEECH_MODELS,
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
  ...TEXT_MODELS,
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
