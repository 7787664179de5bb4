#pragma once

#include <algorithm>
#include <array>
#include <optional>
#include <string_view>

#include "loader/FileSource.h"

// The run of named chunks that both WAV and AIFF files are made of.
namespace kb::loading {

// Answers reads near a file's start from one read of it, since in a browser each is a round trip to
// another process.
class HeadCache final : public FileSource {
 public:
  HeadCache(FileSource& files, uint32_t file) : files_(files), count_(files.read(file, 0, head_)) {}

  size_t read(uint32_t file, uint64_t offset, std::span<std::byte> into) override {
    if (offset + into.size() > count_) return files_.read(file, offset, into);
    std::copy_n(&head_[offset], into.size(), into.data());
    return into.size();
  }
  uint64_t size(uint32_t file) override { return files_.size(file); }

 private:
  FileSource& files_;
  std::array<std::byte, 8192> head_{};
  size_t count_;
};

// A chunk's head and the start of its body. Bytes past the file's end read as zeros.
class Chunk {
 public:
  Chunk(FileSource& files, uint32_t file, uint64_t offset, bool bigEndian)
      : offset_(offset), bigEndian_(bigEndian) {
    files.read(file, offset, std::as_writable_bytes(std::span(bytes_)));
  }

  // Places count from the start of the body.
  std::string_view tag(int at) const { return {&bytes_[kHeadBytes + at], 4}; }
  uint64_t number(int at, int count) const {
    uint64_t value = 0;
    for (int byte = 0; byte < count; ++byte) {
      const int place = kHeadBytes + at + (bigEndian_ ? byte : count - 1 - byte);
      value = value << 8 | static_cast<uint8_t>(bytes_[place]);
    }
    return value;
  }

  std::string_view id() const { return tag(-kHeadBytes); }
  uint64_t size() const { return number(-4, 4); }
  uint64_t bodyOffset() const { return offset_ + kHeadBytes; }
  uint64_t endOffset() const { return bodyOffset() + size(); }

 private:
  static constexpr int kHeadBytes = 8;
  std::array<char, kHeadBytes + 32> bytes_{};
  uint64_t offset_;
  bool bigEndian_;
};

struct Container {
  static constexpr int kMaxChunks = 512;

  FileSource& files;
  uint32_t file;
  uint64_t size;
  bool bigEndian;

  Chunk chunkAt(uint64_t offset) const { return {files, file, offset, bigEndian}; }

  std::optional<Chunk> find(std::string_view id) const {
    uint64_t offset = 12;
    for (int count = 0; count < kMaxChunks && offset + 8 <= size; ++count) {
      const Chunk chunk = chunkAt(offset);
      if (chunk.id() == id) return chunk;
      offset = chunk.endOffset();
      // Some programs leave out the byte that pads a chunk of odd size.
      if (chunk.size() % 2 == 1 && chunkAt(offset).id() != id) ++offset;
    }
    return std::nullopt;
  }
};

}  // namespace kb::loading
