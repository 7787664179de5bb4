#include "loader/AudioFormat.h"

#include <algorithm>
#include <cmath>

#include "loader/Chunks.h"

namespace kb::loading {
namespace {

using Fault = wire::AudioFault;

constexpr int kMaxFileChannels = 64;
constexpr double kLowestRateHz = 1000, kHighestRateHz = 768'000;
constexpr uint64_t kUnknownSize = 0xffffffff;

bool hasSoundWidth(const AudioFormat& format) {
  switch (format.encoding) {
    case Encoding::kSigned:
      return format.sampleBytes >= 1 && format.sampleBytes <= 4;
    case Encoding::kFloat:
      return format.sampleBytes == 4 || format.sampleBytes == 8;
    default:
      return format.sampleBytes == 1;
  }
}

AudioFormat withData(AudioFormat format, const Container& file, uint64_t offset, uint64_t bytes) {
  if (format.encoding == Encoding::kCompressed) return {Fault::kCompressed};
  const bool isPossible =
      hasSoundWidth(format) && format.channels >= 1 && format.channels <= kMaxFileChannels &&
      format.sampleRateHz >= kLowestRateHz && format.sampleRateHz <= kHighestRateHz;
  if (!isPossible) return {Fault::kBadFormat};
  format.dataOffset = std::min(offset, file.size);
  format.frames = static_cast<int64_t>(std::min(bytes, file.size - format.dataOffset) /
                                       (format.channels * format.sampleBytes));
  return format;
}

Encoding wavEncoding(uint64_t code, int sampleBytes) {
  switch (code) {
    case 1:
      return sampleBytes == 1 ? Encoding::kUnsigned : Encoding::kSigned;
    case 3:
      return Encoding::kFloat;
    case 6:
      return Encoding::kALaw;
    case 7:
      return Encoding::kMuLaw;
    default:
      return Encoding::kCompressed;
  }
}

uint64_t wavDataBytes(const Container& file, const Chunk& data) {
  if (data.size() == kUnknownSize) {
    const auto sizes = file.chunkAt(12);
    return sizes.id() == "ds64" && sizes.number(8, 8) > 0 ? sizes.number(8, 8) : file.size;
  }
  // A recorder that never finished has left its sizes at those of an empty file.
  const bool isUnfinished = data.size() == 0 && file.chunkAt(0).endOffset() != file.size;
  return isUnfinished ? file.size : data.size();
}

AudioFormat readWav(const Container& file) {
  constexpr uint64_t kExtensible = 0xfffe;
  const auto header = file.find("fmt "), data = file.find("data");
  if (!header) return {Fault::kNoFormat};
  if (!data) return {Fault::kNoSound};
  const auto sampleBytes = static_cast<int>((header->number(14, 2) + 7) / 8);
  const int codeAt = header->number(0, 2) == kExtensible ? 24 : 0;
  const uint64_t channels = header->number(2, 2), rateHz = header->number(4, 4);
  const AudioFormat format =
      withData({.encoding = wavEncoding(header->number(codeAt, codeAt ? 4 : 2), sampleBytes),
                .bigEndian = file.bigEndian,
                .sampleBytes = sampleBytes,
                .channels = static_cast<int>(channels),
                .sampleRateHz = static_cast<double>(rateHz)},
               file, data->bodyOffset(), wavDataBytes(file, *data));
  // The header gives a frame's size in three ways. If no two agree, any reading would be a guess.
  const uint64_t frameBytes = channels * sampleBytes;
  const bool agrees =
      header->number(12, 2) == frameBytes || header->number(8, 4) == frameBytes * rateHz;
  return agrees || format.fault != Fault::kNone ? format : AudioFormat{Fault::kBadFormat};
}

struct AifcType {
  std::string_view tag;
  Encoding encoding;
  int sampleBytes = 0;  // 0 leaves it to the header's bit depth.
  bool bigEndian = true;
};

constexpr AifcType kAifcTypes[] = {
    {"NONE", Encoding::kSigned},           {"twos", Encoding::kSigned},
    {"sowt", Encoding::kSigned, 0, false}, {"raw ", Encoding::kUnsigned},
    {"in24", Encoding::kSigned, 3},        {"42ni", Encoding::kSigned, 3, false},
    {"in32", Encoding::kSigned, 4},        {"23ni", Encoding::kSigned, 4, false},
    {"fl32", Encoding::kFloat, 4},         {"FL32", Encoding::kFloat, 4},
    {"fl64", Encoding::kFloat, 8},         {"FL64", Encoding::kFloat, 8},
    {"ulaw", Encoding::kMuLaw, 1},         {"ULAW", Encoding::kMuLaw, 1},
    {"alaw", Encoding::kALaw, 1},          {"ALAW", Encoding::kALaw, 1},
};

AudioFormat readAiff(const Container& file, bool isAifc) {
  const auto header = file.find("COMM"), data = file.find("SSND");
  if (!header) return {Fault::kNoFormat};
  if (!data) return {Fault::kNoSound};
  const std::string_view tag = isAifc && header->size() >= 22 ? header->tag(18) : "NONE";
  const auto* type = std::find_if(std::begin(kAifcTypes), std::end(kAifcTypes),
                                  [&](const AifcType& known) { return known.tag == tag; });
  if (type == std::end(kAifcTypes)) return {Fault::kCompressed};

  // The rate is an 80-bit float: a biased exponent, then a whole 64-bit mantissa.
  const double rateHz = std::ldexp(static_cast<double>(header->number(10, 8)),
                                   static_cast<int>(header->number(8, 2)) - 16383 - 63);
  const auto depthBytes = static_cast<int>((header->number(6, 2) + 7) / 8);
  const uint64_t offset = data->bodyOffset() + 8 + data->number(0, 4);
  // A file that was written to a pipe states no sizes.
  const uint64_t end = data->size() == 0 ? file.size : data->endOffset();
  return withData({.encoding = type->encoding,
                   .bigEndian = type->bigEndian,
                   .sampleBytes = type->sampleBytes ? type->sampleBytes : depthBytes,
                   .channels = static_cast<int>(header->number(0, 2)),
                   .sampleRateHz = rateHz},
                  file, offset, end - std::min(offset, end));
}

}  // namespace

AudioFormat readFormat(FileSource& source, uint32_t file) {
  HeadCache files(source, file);
  const uint64_t size = files.size(file);
  if (size == 0) return {Fault::kMissing};
  const Chunk outer(files, file, 0, false);
  const std::string_view id = outer.id(), kind = outer.tag(0);
  AudioFormat format{Fault::kNotAudio};
  if (kind == "WAVE" && (id == "RIFF" || id == "RIFX" || id == "RF64" || id == "BW64")) {
    format = readWav({files, file, size, id == "RIFX"});
  } else if (id == "FORM" && (kind == "AIFF" || kind == "AIFC")) {
    format = readAiff({files, file, size, true}, kind == "AIFC");
  }
  return format.fault == Fault::kNone && format.frames == 0 ? AudioFormat{Fault::kNoSound} : format;
}

}  // namespace kb::loading
