from io import BytesIO

from PIL import Image


def build_photo(size=(1600, 1200), mode="RGB", image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()
