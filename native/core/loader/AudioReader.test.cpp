#include "loader/AudioReader.h"

#include <doctest/doctest.h>

#include <random>

#include "EngineRig.h"
#include "SoundFiles.h"

namespace kb::test {
namespace {

using Fault = wire::AudioFault;
using namespace std::string_literals;

struct OpenFile {
  explicit OpenFile(std::vector<std::byte> bytes) {
    files.bytes[1] = std::move(bytes);
    format = reader.open(1);
  }
  std::vector<float> all() { return reader.read(0, static_cast<int>(format.frames)).samples; }

  MemoryFiles files;
  loading::AudioReader reader{files};
  loading::AudioFormat format;
};

const std::string kMono16 = wavFormatChunk(1, 1, 8000, 16);
const std::string kHalfUpAndDown = "\0\x40\0\xc0"s;

std::vector<std::byte> wavOf(const std::string& chunks) {
  return fileOf(riffChunk("RIFF", "WAVE" + chunks));
}

const std::string kAiff =
    "FORM\0\0\0\x32"
    "AIFFCOMM\0\0\0\x12\0\1\0\0\0\2\0\x10\x40\x0e\xac\x44\0\0\0\0\0\0"
    "SSND\0\0\0\x0c\0\0\0\0\0\0\0\0\x40\0\xc0\0"s;

}  // namespace

TEST_CASE("a file gives the same sound however its writer laid it out") {
  const std::string data = riffChunk("data", kHalfUpAndDown), odd = riffChunk("note", "abc");
  for (const auto& bytes : {
           wavOf(kMono16 + data + riffChunk("LIST", "INFO")),
           wavOf(data + kMono16),
           wavOf(kMono16 + odd + "\0"s + data),
           wavOf(kMono16 + odd + data),
           wavOf(kMono16 + "data\xff\xff\xff\xff" + kHalfUpAndDown),
           fileOf(riffChunk("RIFF", "WAVE" + kMono16 + riffChunk("data", "")) + kHalfUpAndDown),
           fileOf(kAiff),
       }) {
    CHECK(OpenFile(bytes).all() == std::vector{0.5f, -0.5f});
  }
}

TEST_CASE("a file that cannot be read has a fault that says why") {
  const auto faultOf = [](const auto& bytes) { return OpenFile(bytes).format.fault; };
  const std::string data = riffChunk("data", kHalfUpAndDown);
  CHECK(faultOf(fileOf("")) == Fault::kMissing);
  CHECK(faultOf(fileOf("shopping list")) == Fault::kNotAudio);
  CHECK(faultOf(wavOf(data)) == Fault::kNoFormat);
  CHECK(faultOf(wavOf(kMono16)) == Fault::kNoSound);
  CHECK(faultOf(wavOf(kMono16 + riffChunk("data", "") + riffChunk("LIST", "INFO"))) ==
        Fault::kNoSound);
  CHECK(faultOf(wavOf(wavFormatChunk(1, 0, 8000, 16) + data)) == Fault::kBadFormat);
  CHECK(faultOf(wavOf(wavFormatChunk(1, 1, 0, 16) + data)) == Fault::kBadFormat);
  CHECK(faultOf(wavOf(wavFormatChunk(17, 1, 8000, 4) + data)) == Fault::kCompressed);
}

TEST_CASE("many channels are mixed down to two, at the level that they share") {
  for (int channels = 3; channels <= 12; ++channels) {
    const auto sides = OpenFile(floatWav(std::vector(channels, 0.5f), channels)).all();
    REQUIRE(sides.size() == 2);
    for (const float level : sides) CHECK(level == doctest::Approx(0.5));
  }
  CHECK(OpenFile(floatWav({0, 0, 1, 0}, 4)).all() == std::vector{0.5f, 0.0f});
}

TEST_CASE("outside a file is silence, or the file again") {
  OpenFile file(floatWav({1, 2, 3}));
  CHECK(file.reader.read(-1, 5).samples == std::vector<float>{0, 1, 2, 3, 0});
  CHECK(file.reader.read(-1, 9, true).samples == std::vector<float>{3, 1, 2, 3, 1, 2, 3, 1, 2});
}

TEST_CASE(
    "no damage to a file gives more frames than it has bytes, or a sample that is no number") {
  std::mt19937 random(1);
  for (int round = 0; round < 20'000; ++round) {
    auto bytes = round % 2 ? fileOf(kAiff) : floatWav({NAN, INFINITY, 0.5f, 1e30f}, 2);
    for (int count = 0; count < round % 4; ++count) {
      bytes[random() % bytes.size()] = static_cast<std::byte>(random() % 3 ? random() : 255);
    }
    if (round % 5 == 0) bytes.resize(random() % bytes.size());
    OpenFile file(bytes);
    REQUIRE(file.format.frames <= static_cast<int64_t>(bytes.size()));
    REQUIRE(std::ranges::all_of(file.all(), [](float sample) { return std::abs(sample) < 1000; }));
  }
}

}  // namespace kb::test
